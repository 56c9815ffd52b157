import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { createMemoryPlatform } from '../../test/memoryPlatform';
import { renderApp } from '../../test/renderApp';
import { createSignedInPlatform, startApiServer } from '../../test/testPhone';

let server;
let urlListeners;

beforeEach(async () => {
  server = await startApiServer();
  urlListeners = new Set();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
});

function openLink(url) {
  act(() => urlListeners.forEach(listener => listener({ url })));
}

async function renderWithoutCompany() {
  const { token, account } = server.addMember('tech');
  server.fault = 'unreachable';
  const platform = await createSignedInPlatform(server, {
    token,
    account: { ...account, membership: null },
  });
  return render(<App platform={platform} />);
}

test('a link opened while the app runs leads to joining, with its code', async () => {
  await renderWithoutCompany();
  await screen.findByRole('button', { name: 'Sign out' });

  openLink('wellhead://join/AAAA-1111-AAAA');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('AAAA-1111-AAAA');
});

test('a link that starts the app is kept through sign-in', async () => {
  Linking.getInitialURL.mockResolvedValue('wellhead://join/BBBB-2222-BBBB');
  const signedOutApp = render(<App platform={createMemoryPlatform(server.url)} />);
  await screen.findByText('To accept your invite, sign in or create an account.');
  signedOutApp.unmount();

  await renderWithoutCompany();

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('BBBB-2222-BBBB');
});

test('a member of a company is told that the link cannot be used', async () => {
  await renderApp(server);

  openLink('wellhead://join/CCCC-3333-CCCC');

  expect(await screen.findByText(/You already belong to a company/)).toBeOnTheScreen();
});
