import { createFeedPush } from '../../platform/push';

const message = { jobTitle: 'No water', date: null, isEmergency: true };

function createSubscribedPush() {
  const push = createFeedPush();
  const messages = [];
  const unsubscribe = push.onMessage(received => messages.push(received));
  const feed = {
    id: 'device-1',
    takeMessages: jest.fn().mockResolvedValue([message]),
    onChange: listener => (feed.notify = listener),
  };
  return { push, feed, messages, unsubscribe };
}

test('registration delivers the waiting messages and returns a token', async () => {
  const { push, feed, messages } = createSubscribedPush();

  const token = await push.register(feed);

  expect({ token, messages }).toEqual({ token: 'feed:device-1', messages: [message] });
});

test('a failed read is repeated at the next change', async () => {
  const { push, feed, messages } = createSubscribedPush();
  feed.takeMessages.mockRejectedValueOnce(new Error('Network Error'));
  await push.register(feed);

  await feed.notify();

  expect(messages).toEqual([message]);
});

test('an unsubscribed listener receives nothing', async () => {
  const { push, feed, messages, unsubscribe } = createSubscribedPush();

  unsubscribe();
  await push.register(feed);

  expect(messages).toEqual([]);
});
