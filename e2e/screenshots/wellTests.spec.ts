import { test } from '../support/fixtures';
import { openWell } from '../support/phone';
import { finishTest, logLevel, shareReport, startFlowTest, stopPump } from '../support/wellTests';

test.beforeEach(async ({ phone, backend }) => phone.launch(await backend.openDemoSession('ray')));

test('readings', async ({ phone, capture }) => {
  await openWell(phone);
  await phone.getButton('Add reading').scrollIntoViewIfNeeded();
  await capture('wellTests-01-section');
  await phone.tap('Trends');
  await capture('wellTests-02-levels');
  await phone.page.getByRole('radio', { name: 'Amps' }).click();
  await capture('wellTests-03-amps');
  await phone.tap(/Dry summer/);
  await phone.fill({ 'Pumping level': '12' });
  await phone.tap('Save');
  await capture('wellTests-04-reading-error');
});

test('finished flow test', async ({ phone, capture }) => {
  await openWell(phone);
  await phone.tap(/Flow test.*gpm for/);
  await capture('wellTests-05-results');
  await phone.getText(/^Tested by/).scrollIntoViewIfNeeded();
  await capture('wellTests-06-measurements');
  await (await shareReport(phone)).saveAs('build/screenshots/wellTests-report.pdf');
  await phone.tap('More actions');
  await capture('wellTests-06-menu');
});

test('running flow test', async ({ phone, capture }) => {
  await openWell(phone, 'Tom Baker');
  await phone.setOffline(true);
  await phone.getButton('Add reading').scrollIntoViewIfNeeded();
  await capture('wellTests-07-empty');
  await phone.tap('New flow test');
  await capture('wellTests-08-start');
  await phone.tap('Back');
  await startFlowTest(phone, '44');
  await capture('wellTests-09-started');
  await logLevel(phone, { 'Water level': '51.5', Flow: '12', 'Elapsed time': '1' });
  await phone.tap('Log level');
  await capture('wellTests-10-log');
  await phone.tap('Back');
  await stopPump(phone);
  await phone.tap('Back');
  await capture('wellTests-11-running');
  await phone.tap(/Flow test.*Recovering/);
  await finishTest(phone);
  await capture('wellTests-12-unsent');
});
