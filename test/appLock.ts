import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

// Jest does not transform @noble/hashes, an ES module, so Node's equivalents stand in for it.
jest.mock('@noble/hashes/sha2.js', () => ({
  sha256: bytes => require('node:crypto').createHash('sha256').update(bytes).digest(),
}));
jest.mock('@noble/hashes/pbkdf2.js', () => ({
  pbkdf2: (_hash, pin, salt, { c }) =>
    require('node:crypto').pbkdf2Sync(pin, salt, c, 32, 'sha256'),
}));

export async function enterPin(pin) {
  await screen.findByLabelText('Submit PIN');
  for (const digit of pin) {
    fireEvent.press(screen.getByLabelText(digit));
  }
  await waitFor(() => expect(screen.getByLabelText('Submit PIN')).toBeEnabled());
  fireEvent.press(screen.getByLabelText('Submit PIN'));
}

export function setAppState(appState) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([eventName]) => eventName === 'change');
  act(() => listeners.forEach(([, listener]) => listener(appState)));
}

/** Sends the app to the background, and brings it back with the wall clock `minutes` later. */
export function leaveAppFor(minutes) {
  setAppState('background');
  const wallClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
  setAppState('active');
  wallClock.mockRestore();
}
