import { readFile } from 'node:fs/promises';

export async function openMoreItem(phone, title) {
  await phone.openTab('More');
  await phone.tapText(title);
}

/** Returns the rows of the file that the export screen shares. */
export async function shareCsv(phone) {
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share CSV');
  return (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
}

/** On a week screen that shows the current week, selects the week that contains `date`. */
export async function selectWeek(phone, date) {
  await phone.tap('This week');
  await phone.page.getByTestId('date-time-picker').fill(date);
  await phone.tap('Done');
}
