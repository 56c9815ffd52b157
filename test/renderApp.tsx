import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createSignedInPlatform } from './testPhone';

/** Renders the whole app on the real store, signed in as `member`, and waits for its tabs. */
export async function renderApp(
  server,
  member = server.addMember('owner'),
  platformOverrides = {},
) {
  const platform = { ...(await createSignedInPlatform(server, member)), ...platformOverrides };
  render(<App platform={platform} />);
  await screen.findByLabelText(/^More, tab/);
  return platform;
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}, tab`)));
}

export async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}

export async function openWell() {
  await openTab('Customers');
  await pressButton(/Dana Whitfield/);
  await pressButton(/House well/);
}
