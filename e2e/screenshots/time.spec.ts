import { createWellWithJob, getChoice } from '../support/equipment';
import { test } from '../support/fixtures';
import { openWell } from '../support/phone';
import { chooseMenuItem, openMoreItem } from '../support/time';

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
  await phone.getText('Ray Dalton').scrollIntoViewIfNeeded();
  await capture('time-07-timesheets-people');
  await phone.tapText('Cody Marsh');
  await capture('time-08-member-week');
  await phone.tap('Back');
  await phone.tap('Export for payroll');
  await capture('time-09-export');
  await phone.tap('Back');
  await chooseMenuItem(phone, 'Piece rates');
  await capture('time-10-rates');
  await phone.tapText('Pump pulled');
  await capture('time-11-rate-editor');
});

test('a forgotten clock-out, with a long name', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner('Bartholomew Featherstonehaugh-Villanueva III');
  const hourMs = 60 * 60 * 1000;
  const inAtMs = Date.now() - 30 * hourMs;
  const endTime = new Date(inAtMs + 8 * hourMs).toLocaleTimeString('en-GB', {
    timeZone: 'America/Chicago',
    timeStyle: 'short',
  });
  await owner.call('POST', `/shifts/${crypto.randomUUID()}/clock-in`, {
    at: new Date(inAtMs).toISOString(),
  });
  await phone.launch(owner);
  await capture('time-12-clock-forgotten');
  await openMoreItem(phone, 'Timesheets');
  await phone.tap(/Since/);
  await capture('time-13-shift-flagged');
  await phone.tap('Edit times');
  await phone.pickDateTime('End', endTime);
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
  await chooseMenuItem(phone, 'Add a missing shift');
  await phone.tap('Save');
  await capture('time-18-add-shift');
  await phone.tap('Back');
  await chooseMenuItem(phone, 'Piece rates');
  await capture('time-19-rates-empty');
  await owner.create('/piece-kinds', { name: 'Drop pipe set', unit: 'ft', rateCents: 25 });
  await openWell(phone);
  await phone.tap(/No water/);
  await phone.tap('Log piece work');
  await phone.fill({ Quantity: '240' });
  await capture('time-20-log-piece-work');
  await phone.tap('Save');
  await capture('time-21-job-piece-work');
});
