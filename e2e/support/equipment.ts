import { expect } from '@playwright/test';
import { createCustomerWithWell } from './backend';

export function getChoice(phone, name) {
  return phone.page.getByRole('radio', { name }).last();
}

export async function logItem(phone, type, serial) {
  await phone.tap('In / out');
  await getChoice(phone, type).click();
  await phone.fill({ 'Serial number': serial });
  await phone.tap('Save');
  await expect(phone.getText('Log equipment')).toBeHidden();
}

export async function scanBarcode(phone, text) {
  await phone.tap('Scan the serial');
  await phone.fill({ 'Simulated barcode': text });
  await phone.getField('Simulated barcode').press('Enter');
}

/** Creates Dana Whitfield's well, with a job in progress. */
export async function createWellWithJob(member) {
  const { site, well } = await createCustomerWithWell(member, { depthFt: 240 });
  const job = await member.create('/jobs', { siteId: site.id, wellId: well.id, title: 'No water' });
  await member.call('POST', `/jobs/${job.id}/start`);
  return { well, job };
}

export async function listEquipment(member) {
  const { items } = await member.call('GET', '/equipment');
  return items.sort((first, second) => first.serial.localeCompare(second.serial));
}
