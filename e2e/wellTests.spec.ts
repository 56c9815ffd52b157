import { readFile } from 'node:fs/promises';
import { createCustomerWithWell } from './support/backend';
import { expect, test } from './support/fixtures';
import { openWell } from './support/phone';
import { finishTest, logLevel, shareReport, startFlowTest, stopPump } from './support/wellTests';

const minuteMs = 60_000;

async function launchAtWell(phone, backend, role = 'tech') {
  const owner = await backend.createOwner();
  const { well } = await createCustomerWithWell(owner, { depthFt: 240 });
  await owner.create('/well-readings', {
    wellId: well.id,
    date: '2024-05-11',
    staticLevelFt: 55,
    pumpingLevelFt: 100,
  });
  await phone.launch(await backend.createMember(owner, role));
  await openWell(phone);
  return { owner, well };
}

test('a flow test runs offline across a restart, and then has a PDF report', async ({
  phone,
  backend,
}) => {
  const startMs = Date.now() - 90 * minuteMs;
  const setMinute = minute => phone.page.clock.setSystemTime(startMs + minute * minuteMs);
  await phone.page.clock.install({ time: startMs });
  const { owner } = await launchAtWell(phone, backend);
  await phone.setOffline(true);
  await setMinute(0);
  await startFlowTest(phone, '60');
  await setMinute(30);
  await logLevel(phone, { 'Water level': '90', Flow: '10' });
  await expect(phone.getButton(/30 ft down/)).toBeVisible();

  await setMinute(60);
  await phone.restart();
  await openWell(phone);
  await phone.tap(/Flow test.*Pumping/);
  await expect(phone.page.getByRole('timer')).toHaveText(/^(59|1:00):\d\d$/);
  await logLevel(phone, { 'Water level': '100', Flow: '10' });
  await stopPump(phone);
  await setMinute(80);
  await logLevel(phone, { 'Water level': '64', 'Elapsed time': '15' });
  await finishTest(phone);

  await expect(phone.getText('0.25 gpm/ft')).toBeVisible();
  await expect(phone.getText('90% in 15 min')).toBeVisible();
  await expect(phone.getButton('Share report')).toBeDisabled();
  await phone.setOffline(false);
  const report = await shareReport(phone);
  expect((await readFile(await report.path(), 'latin1')).slice(0, 5)).toBe('%PDF-');
  expect((await owner.call('GET', '/flow-measurements')).items).toHaveLength(3);
});

test('a mistyped measurement can be corrected', async ({ phone, backend }) => {
  await launchAtWell(phone, backend);
  await startFlowTest(phone, '60');
  await logLevel(phone, { 'Water level': '190', Flow: '10' });

  await phone.tap(/190 ft/);
  await phone.fill({ 'Water level': '80' });
  await phone.tap('Save');

  await expect(phone.getText('0.5 gpm/ft')).toBeVisible();
});

test('a reading taken offline prefills the sizing', async ({ phone, backend }) => {
  await launchAtWell(phone, backend);
  await phone.setOffline(true);

  await phone.tap('Add reading');
  await phone.fill({ 'Static level': '62', 'Pumping level': '120' });
  await phone.tap('Save');
  await phone.tap('Size pump');

  await expect(phone.getField('Pumping level')).toHaveValue('120');
});

test('deleting a reading with unsaved changes returns to the list', async ({ phone, backend }) => {
  await launchAtWell(phone, backend);
  await phone.tap('Trends');
  await phone.tap(/^May 11, 2024/);
  await phone.fill({ Amps: '8' });

  await phone.chooseMenuItem('Delete reading');
  await expect(phone.getText('Delete reading?')).toBeVisible();
  await phone.tap('Delete');

  await expect(phone.getText('No readings yet')).toBeVisible();
});

test('a mechanic sees the readings and cannot add one', async ({ phone, backend }) => {
  await launchAtWell(phone, backend, 'mechanic');

  await expect(phone.getButton(/Reading · May 11, 2024/)).toBeVisible();
  await expect(phone.getButton('Add reading')).toBeHidden();
});
