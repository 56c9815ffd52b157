import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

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
