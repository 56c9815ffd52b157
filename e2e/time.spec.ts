import { randomUUID } from 'node:crypto';
import { createWellWithJob, getChoice, listEquipment } from './support/equipment';
import { expect, test } from './support/fixtures';
import { openWell } from './support/phone';
import { openMoreItem, selectWeek, shareCsv } from './support/time';

async function listShifts(member) {
  return (await member.call('GET', '/shifts')).items;
}

async function workShift(member, inAt, outAt) {
  const id = randomUUID();
  await member.call('POST', `/shifts/${id}/clock-in`, { at: inAt });
  await member.call('POST', `/shifts/${id}/clock-out`, { at: outAt });
}

test('acceptance 12: a serial and a clock-out made offline reach the server on reconnecting', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const technician = await backend.createMember(owner, 'tech');
  await createWellWithJob(owner);
  await phone.launch(technician);
  await phone.tap('Clock in');
  await expect.poll(() => listShifts(owner)).toMatchObject([{ outAt: null }]);

  await phone.setOffline(true);
  await openWell(phone);
  await phone.tap('In / out');
  await getChoice(phone, 'Going in').click();
  await phone.fill({ 'Serial number': 'B200' });
  await phone.tap('Save');
  await expect(phone.getButton(/SN B200/)).toBeVisible();
  await phone.restart();
  await phone.tap('Clock out');
  await expect(phone.getText('Off the clock')).toBeVisible();
  const reconnectedAt = new Date().toISOString();
  await phone.setOffline(false);

  await expect.poll(() => listEquipment(owner)).toMatchObject([{ serial: 'B200' }]);
  await expect.poll(() => listShifts(owner)).toMatchObject([{ outAt: expect.any(String) }]);
  expect((await listShifts(owner))[0].outAt < reconnectedAt).toBe(true);
});

test('the office fixes a flagged shift, approves the week and exports it', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const technician = await backend.createMember(owner, 'tech', 'Cody Marsh');
  await workShift(technician, '2026-03-02T13:00:00Z', '2026-03-02T21:00:00Z');
  await workShift(technician, '2026-03-03T13:00:00Z', '2026-03-04T13:00:00Z');
  await phone.launch(owner);
  await openMoreItem(phone, 'Timesheets');
  await selectWeek(phone, '2026-03-04');

  await phone.tap(/Over 16 hours/);
  await phone.tap('Edit times');
  await phone.pickDateTime('End', '15:30');
  await phone.fill({ Reason: 'Forgot to clock out' });
  await phone.tap('Save');
  await expect(phone.getText(/Was 7:00 AM – Mar 4, 7:00 AM/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Export for payroll');
  await expect(phone.getText('Unapproved time is left out: 2 shifts.')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Approve all');
  await phone.tap('Approve');
  await expect
    .poll(() => listShifts(owner))
    .toMatchObject([{ approved: true }, { approved: true }]);
  await phone.tap('Export for payroll');
  await getChoice(phone, 'Gusto').click();

  expect((await shareCsv(phone))[1]).toBe('Marsh,Cody,16.50,0.00,0.00');
});

test.describe('in the first minute of the week after the clocks go forward', () => {
  test.beforeEach(({ phone }) => phone.page.clock.setFixedTime('2026-03-09T00:00:30-05:00'));

  test("the office is led to last week's unapproved time", async ({ phone, backend }) => {
    const owner = await backend.createOwner();
    await workShift(owner, '2026-03-08T04:00:00Z', '2026-03-08T11:00:00Z');
    await phone.launch(owner);
    await openMoreItem(phone, 'Timesheets');

    await phone.tap(/Not approved last week: 1 shift/);

    await expect(phone.getButton('Last week')).toBeVisible();
    await expect(phone.getButton(/Olive Owner.*7:00/)).toBeVisible();
  });

  test('a shift from the day before is still running', async ({ phone, backend }) => {
    const owner = await backend.createOwner();
    await owner.call('POST', `/shifts/${randomUUID()}/clock-in`, { at: '2026-03-09T04:55:00Z' });

    await phone.launch(owner);

    await expect(phone.getText('On the clock since Mar 8, 11:55 PM')).toBeVisible();
    await expect(phone.page.getByRole('timer')).toHaveText('0:05:30');
  });
});

test('the office changes the first day of the week, after a warning', async ({
  phone,
  backend,
}) => {
  await phone.page.clock.setSystemTime('2026-03-04T19:00:00Z');
  await phone.launch(await backend.createOwner());
  await openMoreItem(phone, 'Timesheets');

  await phone.chooseMenuItem('First day of the week');
  await phone.tap('Choose a day');
  await phone.tapText('Sunday');

  await expect(phone.getText('Mar 1 – 7')).toBeVisible();
});

test('the office adds a missing night shift', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);
  await openMoreItem(phone, 'Timesheets');

  await phone.chooseMenuItem('Add a missing shift');
  await phone.tap(/^Person: /);
  await phone.tap('Olive Owner');
  await phone.pickDateTime('Date', '2026-03-07');
  await phone.pickDateTime('Start', '22:00');
  await phone.pickDateTime('End', '06:00');
  await phone.fill({ Reason: 'Emergency call' });
  await phone.tap('Save');

  await expect
    .poll(() => listShifts(owner))
    .toMatchObject([{ inAt: '2026-03-08T04:00:00.000Z', outAt: '2026-03-08T11:00:00.000Z' }]);
});

test('a technician logs piece work at the rate that the office set', async ({
  phone,
  openPhone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await createWellWithJob(owner);
  const officePhone = await openPhone();
  await officePhone.launch(owner);
  await openMoreItem(officePhone, 'Timesheets');
  await officePhone.chooseMenuItem('Piece rates');
  await officePhone.tap('Add piece rate');
  await officePhone.fill({ Name: 'Drop pipe set', Rate: '.25' });
  await officePhone.tap('Save');

  await phone.launch(await backend.createMember(owner, 'tech'));
  await openWell(phone);
  await phone.tap(/No water/);
  await phone.tap('Log piece work');
  await phone.fill({ Quantity: '240' });
  await phone.tap('Save');
  await expect(phone.getButton(/Drop pipe set/)).toBeVisible();
  await phone.tap('Back');
  await openMoreItem(phone, 'My time');
  await getChoice(phone, 'Piece work').click();

  await expect(phone.getButton(/Drop pipe set.*240 ft.*\$60\.00/)).toBeVisible();
});
