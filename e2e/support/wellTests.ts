import { expect } from '@playwright/test';

export async function startFlowTest(phone, staticLevel) {
  await phone.tap('New flow test');
  await phone.fill({ 'Static level': staticLevel });
  await phone.tap('Start timer');
  await expect(phone.page.getByRole('timer')).toBeVisible();
}

export async function logLevel(phone, valuesByLabel) {
  await phone.tap('Log level');
  await phone.fill(valuesByLabel);
  await phone.tap('Save');
}

export async function stopPump(phone) {
  await phone.tap('Stop pump');
  await phone.tap('Start recovery');
  await expect(phone.getButton('Finish test')).toBeVisible();
}

export async function finishTest(phone) {
  await phone.tap('Finish test');
  await phone.tap('Finish');
}

/** Returns the download that stands in for the share sheet. */
export async function shareReport(phone) {
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share report');
  return download;
}
