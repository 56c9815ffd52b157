import * as Sentry from '@sentry/react-native';
import { createCrashReporter, scrubEvent } from '../../platform/crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const stacktrace = { frames: [{ function: 'saveWell', lineno: 12 }] };
const event = {
  release: 'wellhead@1.0',
  message: 'Dana Whitfield',
  user: { email: 'ray@example.com' },
  request: { headers: { Authorization: 'Bearer secret-token' } },
  breadcrumbs: [{ message: 'Dana Whitfield' }],
  extra: { customer: 'Dana Whitfield' },
  contexts: { device: { model: 'Pixel 9', name: 'Ray’s phone' } },
  exception: { values: [{ type: 'TypeError', value: 'Cannot read "Dana Whitfield"', stacktrace }] },
};

test('an event carries no customer data, user or token', () => {
  expect(JSON.stringify(scrubEvent(event))).not.toMatch(/Dana|ray@|Ray|secret-token/);
});

test('an event keeps the error type, stack trace and release', () => {
  expect(scrubEvent(event)).toMatchObject({
    release: 'wellhead@1.0',
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  });
});

test('with a DSN, a reported error is scrubbed before it is sent', () => {
  const sentEvents = [];
  Sentry.init.mockImplementationOnce(({ beforeSend }) =>
    Sentry.captureException.mockImplementationOnce(({ name, message }) =>
      sentEvents.push(beforeSend({ exception: { values: [{ type: name, value: message }] } })),
    ),
  );

  createCrashReporter('https://key@sentry.example/1').reportError(new TypeError('Dana Whitfield'));

  expect(sentEvents.map(({ exception }) => exception.values)).toEqual([[{ type: 'TypeError' }]]);
});
