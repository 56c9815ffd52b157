import { randomUUID } from 'node:crypto';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { writeOutbox } from '../../store/outbox/outboxStorage';
import { fillFields, openTab, pressButton, renderApp } from '../../test/renderApp';
import { createSignedInPlatform, startApiServer } from '../../test/testPhone';

let server;
let member;

beforeEach(async () => {
  server = await startApiServer();
  member = server.addMember('owner');
});

function getMemberStorage(platform) {
  return platform.getStorage(`member-${member.actor.memberId}`);
}

test('a form that cannot be stored says why, and keeps what was typed', async () => {
  const platform = await renderApp(server, member);
  await openTab('Customers');
  await pressButton('Add customer');
  await fillFields({ Name: 'Tom Baker' });
  getMemberStorage(platform).isFull = true;

  await pressButton('Save');

  expect(await screen.findByText(/This phone is out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tom Baker');
});

test('a discard that cannot be stored says why, and keeps the change', async () => {
  const platform = await createSignedInPlatform(server, member);
  writeOutbox(getMemberStorage(platform), [
    {
      id: randomUUID(),
      type: 'createCustomer',
      input: { id: randomUUID(), name: 'Tom Baker' },
      occurredAt: new Date().toISOString(),
      status: 'rejected',
    },
  ]);
  render(<App platform={platform} />);
  await pressButton(/1 change was not saved/);
  await pressButton('Discard');
  await screen.findByText('Discard this change?');
  getMemberStorage(platform).isFull = true;

  await pressButton('Discard');

  expect(await screen.findByText(/This phone is out of space/)).toBeOnTheScreen();
  expect(screen.getByText('Tom Baker')).toBeOnTheScreen();
});

test('a first download that cannot be stored says why', async () => {
  const platform = await createSignedInPlatform(server, member);
  getMemberStorage(platform).isFull = true;

  render(<App platform={platform} />);

  expect(await screen.findByText(/Check its free space/)).toBeOnTheScreen();
});
