import { randomUUID } from 'node:crypto';
import { es } from '../../i18n/es';
import { createWellWithJob, getChoice } from '../support/equipment';
import { test } from '../support/fixtures';
import { openWell } from '../support/phone';
import { openMoreItem } from '../support/time';

/** The owner has one unapproved night shift, from March 2, 2026. */
async function createOwnerWithShift(backend) {
  const owner = await backend.createOwner();
  await owner.create('/shifts', {
    memberId: owner.memberId,
    inAt: '2026-03-03T04:00:00Z',
    outAt: '2026-03-03T16:30:00Z',
    note: 'Night call at the dairy',
  });
  return owner;
}

test('the time of a technician', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('cody'));
  await capture('time-01-clock-running');
  await phone.setOffline(true);
  await phone.tap('Clock out');
  await capture('time-02-clock-stopped-offline');
  await openMoreItem(phone, 'My time');
  await capture('time-03-my-time');
  await phone.tap('Previous week');
  await getChoice(phone, 'Piece work').click();
  await capture('time-04-my-piece-work');
  await phone.tapText('Drop pipe set');
  await capture('time-05-piece-entry');
});

test('the review by the office', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('june'));
  await openMoreItem(phone, 'Timesheets');
  await capture('time-06-timesheets');
  await phone.tap('Previous week');
  await phone.getText('Ray Dalton').scrollIntoViewIfNeeded();
  await capture('time-07-timesheets-people');
  await phone.tapText('Cody Marsh');
  await capture('time-08-member-week');
  await phone.tap('Back');
  await phone.tap('Export for payroll');
  await capture('time-09-export');
  await phone.tap('Back');
  await phone.tap('More actions');
  await capture('time-09-menu');
  await phone.tapText('First day of the week');
  await phone.getButton('Choose a day').waitFor();
  await capture('time-09-week-start-warning');
  await phone.tap('Choose a day');
  await phone.getText('Saturday').waitFor();
  await capture('time-09-week-start');
  await phone.tap('Close');
  await phone.chooseMenuItem('Piece rates');
  await capture('time-10-rates');
  await phone.tapText('Pump pulled');
  await capture('time-11-rate-editor');
});

test('a forgotten clock-out, with a long name', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner('Bartholomew Featherstonehaugh-Villanueva III');
  await owner.call('POST', `/shifts/${randomUUID()}/clock-in`, { at: '2026-03-03T13:02:00Z' });
  await phone.page.clock.setSystemTime('2026-03-04T19:00:00Z');
  await phone.launch(owner);
  await capture('time-12-clock-forgotten');
  await openMoreItem(phone, 'Timesheets');
  await phone.tap(/Since/);
  await capture('time-13-shift-flagged');
  await phone.tap('Edit times');
  await phone.pickDateTime('End', '15:30');
  await phone.tap('Save');
  await capture('time-14-shift-editor');
  await phone.fill({ Reason: 'Forgot to clock out' });
  await phone.tap('Save');
  await capture('time-15-shift-history');
  await phone.tap('Back');
  await phone.tap('Approve all');
  await capture('time-16-approve-all');
});

test('a company with no time', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  await createWellWithJob(owner);
  await phone.launch(owner);
  await openMoreItem(phone, 'My time');
  await capture('time-17-my-time-empty');
  await phone.tap('Back');
  await phone.tapText('Timesheets');
  await phone.chooseMenuItem('Add a missing shift');
  await phone.tap('Save');
  await capture('time-18-add-shift');
  await phone.tap(/^Person: /);
  await capture('time-18-person-picker');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.chooseMenuItem('Piece rates');
  await capture('time-19-rates-empty');
  await owner.create('/piece-kinds', { name: 'Drop pipe set', unit: 'ft', rateCents: 25 });
  await openWell(phone);
  await phone.tap(/No water/);
  await phone.tap('Log piece work');
  await phone.fill({ Quantity: '240' });
  await capture('time-20-log-piece-work');
  await phone.tap('Save');
  await capture('time-21-job-piece-work');
  await phone.tap(/Drop pipe set/);
  await phone.tap('Change quantity');
  await capture('time-22-piece-editor');
  await phone.fill({ Quantity: '98,765.5', Reason: 'Counted the whole subdivision' });
  await phone.tap('Save');
  await capture('time-23-piece-history');
});

test('unapproved time of last week', async ({ phone, backend, capture }) => {
  await phone.page.clock.setSystemTime('2026-03-10T15:00:00Z');
  await phone.launch(await createOwnerWithShift(backend));
  await openMoreItem(phone, 'Timesheets');
  await capture('time-24-last-week-unapproved');
  await phone.tap('This week');
  await capture('time-25-week-picker');
  await phone.tap('Close');
  await phone.tap('Previous week');
  await phone.tap('Export for payroll');
  await phone.setOffline(true);
  await phone.tap('Share CSV');
  await phone.page.getByRole('alert').waitFor();
  await capture('time-26-export-offline');
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('a shift and the export', async ({ phone, backend, capture }) => {
    await phone.page.clock.setSystemTime('2026-03-04T19:00:00Z');
    await phone.launch(await createOwnerWithShift(backend));
    await phone.openTab(es.common.tabs.more);
    await phone.tapText(es.more.timesheets);
    await phone.tap(es.time.export.title);
    await capture('spanish-time-export');
    await phone.tap(es.common.back);
    await phone.tapText('Olive Owner');
    await phone.tap(/agregado por la oficina/);
    await capture('spanish-time-shift');
    await phone.tap(es.time.shift.edit);
    await capture('spanish-time-shift-editor');
  });
});
