export async function enterPin(phone, pin) {
  for (const digit of pin) {
    await phone.tap(digit);
  }
  await phone.tap('Submit PIN');
}

export async function openSettings(phone) {
  await phone.openTab('More');
  await phone.tap('Settings');
}

/** Starts on the Settings screen, and ends on the App lock screen. */
export async function turnOnAppLock(phone, pin) {
  await phone.tapText('App lock');
  await phone.page.getByRole('switch', { name: 'Require a PIN' }).click();
  await enterPin(phone, pin);
  await enterPin(phone, pin);
  await phone.getText('Change PIN').waitFor();
}

function setVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(window.document, 'visibilityState', { value, configurable: true });
    window.document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Sends the app to the background, and brings it back with the wall clock `minutes` later. */
export async function leaveAppFor({ page }, minutes) {
  await setVisibility(page, 'hidden');
  await page.evaluate(offsetMs => {
    const readTime = Date.now;
    Date.now = () => readTime() + offsetMs;
  }, minutes * 60_000);
  await setVisibility(page, 'visible');
}
