import { enterPin, leaveAppFor, setAppState } from '../../test/appLock';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, openTab, pressButton, renderApp } from '../../test/renderApp';
import { startApiServer } from '../../test/testPhone';

async function setSwitch(label, value) {
  fireEvent.press(await screen.findByRole('switch', { name: label, checked: !value }));
}

async function turnOnLock() {
  await setSwitch('Require a PIN', true);
  await enterPin('4829');
  await enterPin('4829');
  await screen.findByText('Change PIN');
}

beforeEach(async () => {
  await renderApp(await startApiServer());
  await openTab('More');
  await pressButton('Settings');
  await pressButton(/App lock/);
});

test('a repeated PIN that differs starts again', async () => {
  await setSwitch('Require a PIN', true);

  await enterPin('4829');
  await enterPin('4820');

  expect(await screen.findByText('Those did not match. Start again.')).toBeOnTheScreen();
});

test('4 minutes in the background do not lock', async () => {
  await turnOnLock();

  leaveAppFor(4);

  expect(await screen.findByText('Change PIN')).toBeOnTheScreen();
  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('content is hidden while the app is in the background', async () => {
  await turnOnLock();

  setAppState('background');

  expect(screen.queryByText('Change PIN')).toBeNull();
});

test('a half-filled form is hidden by the lock and returns unchanged', async () => {
  await turnOnLock();
  await pressButton('Back');
  await pressButton(/Send feedback/);
  await fillFields({ 'What should we know?': 'Half a thought' });

  leaveAppFor(5);
  await screen.findByText('Enter your PIN');
  const fieldWhileLocked = screen.queryByLabelText('What should we know?');
  await enterPin('4829');

  expect(fieldWhileLocked).toBeNull();
  expect(await screen.findByLabelText('What should we know?')).toHaveDisplayValue('Half a thought');
});

test('biometrics unlock without a PIN', async () => {
  await turnOnLock();
  await setSwitch('Use Face ID', true);
  await screen.findByRole('switch', { name: 'Use Face ID', checked: true });

  leaveAppFor(5);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(await screen.findByText('Change PIN')).toBeOnTheScreen();
});

test('a wrong PIN does not turn the lock off', async () => {
  await turnOnLock();
  await setSwitch('Require a PIN', false);

  await enterPin('0000');

  expect(await screen.findByText('Wrong PIN. 9 tries left.')).toBeOnTheScreen();
});

test('the current PIN turns the lock off', async () => {
  await turnOnLock();
  await setSwitch('Require a PIN', false);

  await enterPin('4829');

  expect(await screen.findByRole('switch', { name: 'Require a PIN' })).not.toBeChecked();
});
