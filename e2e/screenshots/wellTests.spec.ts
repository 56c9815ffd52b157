import { createCustomerWithWell } from '../support/backend';
import { getScreenshotDirectory, test } from '../support/fixtures';
import { createLongNamedWell, longNames } from '../support/longNames';
import { openWell } from '../support/phone';
import { finishTest, logLevel, shareReport, startFlowTest, stopPump } from '../support/wellTests';

async function saveReport(phone, name) {
  await (await shareReport(phone)).saveAs(`${getScreenshotDirectory()}/${name}.pdf`);
}

/** A finished test of 24 hours, whose tables take several pages. */
async function createDayLongTest(backend, owner, { id: wellId, staticLevelFt }) {
  const { id: flowTestId } = await owner.create('/flow-tests', { wellId, staticLevelFt });
  await backend.queryDatabase(
    `update flow_tests set started_at = now() - interval '28 hours',
       pump_stopped_at = now() - interval '4 hours', finished_at = now() where id = $1`,
    [flowTestId],
  );
  const logMeasurement = (phase, elapsedMinutes, drawdownFt, flowGpm = null) =>
    owner.create('/flow-measurements', {
      flowTestId,
      phase,
      elapsedMinutes,
      levelFt: staticLevelFt + Math.round(drawdownFt),
      flowGpm,
    });
  for (let step = 1; step <= 32; step++) {
    await logMeasurement('pumping', step * 45, 52 * Math.log(step + 1), 1250 - step * 3.5);
  }
  for (let step = 1; step <= 8; step++) {
    await logMeasurement('recovery', step * 25, 180 * Math.exp(-step / 2));
  }
}

test.describe('the demo company', () => {
  test.beforeEach(async ({ phone, backend }) => phone.launch(await backend.openDemoSession('ray')));

  test('readings', async ({ phone, capture }) => {
    await openWell(phone);
    await phone.tap('Trends');
    await capture('wellTests-01-levels');
    await phone.page.getByRole('radio', { name: 'Amps' }).click();
    await capture('wellTests-02-amps');
    await phone.tap(/Dry summer/);
    await phone.fill({ 'Pumping level': '12' });
    await phone.tap('Save');
    await capture('wellTests-03-reading-error');
  });

  test('finished flow test', async ({ phone, capture }) => {
    await openWell(phone);
    await phone.tap(/Flow test.*gpm for/);
    await capture('wellTests-04-results');
    await phone.getText(/^Tested by/).scrollIntoViewIfNeeded();
    await capture('wellTests-05-measurements');
    await saveReport(phone, 'wellTests-report');
    await phone.tap('More actions');
    await capture('wellTests-06-menu');
    await phone.tap('Edit flow test');
    await phone.getField('Pumping time').waitFor();
    await capture('wellTests-07-editor');
  });

  test('running flow test', async ({ phone, capture }) => {
    await openWell(phone, 'Tom Baker');
    await phone.setOffline(true);
    await phone.getButton('Add reading').scrollIntoViewIfNeeded();
    await capture('wellTests-08-empty');
    await phone.tap('New flow test');
    await capture('wellTests-09-start');
    await phone.tap('Back');
    await startFlowTest(phone, '44');
    await capture('wellTests-10-started');
    await logLevel(phone, { 'Water level': '51.5', Flow: '12', 'Elapsed time': '1' });
    await phone.tap('Log level');
    await capture('wellTests-11-log');
    await phone.tap('Back');
    await phone.tap('Stop pump');
    await capture('wellTests-12-stop');
    await phone.tap('Cancel');
    await stopPump(phone);
    await phone.tap('Back');
    await capture('wellTests-13-running');
    await phone.tap(/Flow test.*Recovering/);
    await finishTest(phone);
    await capture('wellTests-14-unsent');
  });
});

test('deleting the only reading', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const { well } = await createCustomerWithWell(owner);
  await owner.create('/well-readings', { wellId: well.id, date: '2024-05-11', staticLevelFt: 55 });
  await phone.launch(owner);
  await openWell(phone);
  await phone.tap('Trends');
  await capture('wellTests-15-one-reading');
  await phone.tap(/^May 11, 2024/);
  await phone.chooseMenuItem('Delete reading');
  await phone.getText('Delete reading?').waitFor();
  await capture('wellTests-16-delete');
  await phone.tap('Delete');
  await phone.getText('No readings yet').waitFor();
  await capture('wellTests-17-no-readings');
});

test('long names and a test of 24 hours', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner('María Guadalupe Hernández-Villaseñor');
  await owner.call('PATCH', '/company', {
    name: 'Hill Country Water Well Drilling & Pump Service',
  });
  const { well } = await createLongNamedWell(owner);
  await createDayLongTest(backend, owner, well);
  await phone.launch(owner);
  await openWell(phone, longNames.customer, longNames.well);
  await phone.tap(/Flow test.*gpm for/);
  await capture('wellTests-18-long');
  await saveReport(phone, 'wellTests-long-report');
});
