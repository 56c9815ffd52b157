import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { memoryCredentials } from '../../dev/api/memoryApiServer';
import { createMemoryPlatform } from '../../test/memoryPlatform';
import { fillFields, pressButton, renderApp } from '../../test/renderApp';
import { startApiServer } from '../../test/testPhone';

let server;

beforeEach(async () => {
  server = await startApiServer();
});

async function submitPassword(password = memoryCredentials.password) {
  const { account } = server.addMember('owner');
  render(<App platform={createMemoryPlatform(server.url)} />);
  await fillFields({ Email: account.email, Password: password });
  await pressButton('Sign in');
}

test('a wrong password shows the reason and keeps what was typed', async () => {
  await submitPassword('wrong password');

  expect(await screen.findByText('That email and password do not match.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password');
});

test('an unreachable server is named as the cause', async () => {
  server.fault = 'unreachable';

  await submitPassword();

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});

test('a wrong code can be corrected', async () => {
  await submitPassword();
  await fillFields({ '6-digit code': '000000' });
  await pressButton('Verify');
  await screen.findByText('That code is wrong or was already used.');

  await fillFields({ '6-digit code': memoryCredentials.code });
  await pressButton('Verify');

  expect(await screen.findByLabelText(/^Today, tab/)).toBeOnTheScreen();
});

test('a 401 returns to sign-in with the reason', async () => {
  const platform = await renderApp(server);

  server.fault = 'unauthenticated';
  act(() => platform.setConnected(true));

  expect(await screen.findByText('Sign in again to continue.')).toBeOnTheScreen();
});

test('a failure at start is reported and offers to try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const platform = createMemoryPlatform(server.url);
  const error = new Error('The keychain is locked');
  jest.spyOn(platform, 'openStorage').mockRejectedValueOnce(error);
  render(<App platform={platform} />);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(platform.reportedErrors).toEqual([error]);
  consoleError.mockRestore();
});
