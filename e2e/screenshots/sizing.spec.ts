import { es } from '../../i18n/es';
import { buildDesign } from '../../test/pumps';
import { createCustomerWithWell } from '../support/backend';
import { sizeHouseWell } from '../support/brands';
import { getScreenshotDirectory, test } from '../support/fixtures';
import { openWell } from '../support/phone';

async function startSizing(phone, backend) {
  await phone.launch(await backend.openDemoSession('ray'));
  await openWell(phone);
  await phone.tap('Size pump');
  await phone.fill({ Flow: '10', 'Rise to tank': '15', 'Pipe length': '300' });
}

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView({ container: 'nearest' }));
}

async function saveReport(phone, name) {
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share sizing report');
  await (await download).saveAs(`${getScreenshotDirectory()}/${name}.pdf`);
}

test('pump design', async ({ phone, backend, capture }) => {
  await startSizing(phone, backend);
  await capture('design-01-inputs');
  await scrollToTop(phone.getText('Matching pumps'));
  await capture('design-02-matches');
  await phone.getButton(/Pedrollo.*matches/).scrollIntoViewIfNeeded();
  await capture('design-02-locked');
  await phone.tap(/Best fit: /);
  await capture('design-03-pump');
  await scrollToTop(phone.getText('Wire and tank'));
  await capture('design-04-materials');
  await phone.tap('Compare with another pump');
  await capture('design-23-compare-sheet');
  await phone.tap('Close');
  for (const name of [/B12-150/, /45S50-9/]) {
    await phone.tap('Compare with another pump');
    await phone.page.getByRole('dialog').getByRole('button', { name }).click();
    await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
  await phone.page.getByRole('img', { name: /Curve of/ }).click({ position: { x: 80, y: 80 } });
  await capture('design-05-compare');
  await phone.tap('Add to quote');
  await scrollToTop(phone.getText(/Submersible pump, /));
  await capture('design-05-quote');
});

test('design advice', async ({ phone, backend, capture }) => {
  await startSizing(phone, backend);
  await phone.tap(/More details/);
  await phone.fill({ Yield: '6', '90° elbows': '4' });
  await scrollToTop(phone.getText('Fewer details'));
  await capture('design-06-options');
  await phone.tap(/Fewer details/);
  await scrollToTop(phone.getText('Matching pumps'));
  await capture('design-07-no-best-fit');
  await phone.tap(/35S30-11/);
  await scrollToTop(phone.getText('Checks'));
  await capture('design-20-failed-checks');
  await saveReport(phone, 'design-report-failed-checks');
  await phone.tap('Back');
  await phone.fill({ Flow: '60', 'Pipe length': '600' });
  await scrollToTop(phone.getText('Matching pumps'));
  await capture('design-08-no-match');
});

test('company curves', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await phone.openTab('More');
  await phone.tapText('Company curves');
  await capture('design-09-curves');
  await phone.tap(/B12-150/);
  await capture('design-10-curve');
  await phone.tap('More actions');
  await phone.tap('Delete curve');
  await phone.getText('Delete this curve?').waitFor();
  await capture('design-21-delete-curve');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.tap('Add a curve');
  await phone.fill({
    Brand: 'Bluestem',
    'Flow 1': '0',
    'Head 1': '400',
    'Flow 2': '10',
    'Head 2': '290',
    'Flow 3': '15',
    'Head 3': '540',
  });
  await phone.tap('Save');
  await capture('design-11-curve-editor');
  await scrollToTop(phone.getText('Flow 3'));
  await capture('design-12-curve-editor-chart');
  await phone.tapText('Gpm by depth');
  await scrollToTop(phone.getText('Curve'));
  await capture('design-22-curve-depths');
});

test('a new company', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.createOwner());
  await phone.openTab('More');
  await phone.tapText('Company curves');
  await capture('design-13-no-curves');
  await phone.tap('Back');
  await phone.tap(/Size a pump/);
  await capture('design-14-blank');
  await phone.tap(/^Pipe: /);
  await capture('design-15-pipe-sheet');
  await phone.tapText('1¼″ PE');
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.tap(/Your plan includes/);
  await phone.tap(/^Grundfos/);
  await capture('design-16-plan-brand');
});

test('a saved sizing', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await openWell(phone);
  await phone.tap(/Grundfos · 10S10-15.*gpm at/);
  await capture('design-17-saved');
  await saveReport(phone, 'design-report');
  await phone.tap('More actions');
  await capture('design-18-saved-menu');
});

test('a saved sizing of a locked brand', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const { well } = await createCustomerWithWell(owner);
  const chosenModel = {
    id: 'locked-model',
    brand: 'Grundfos',
    model: '10S10-15',
    hp: 1,
    headFt: 293,
    deliveredGpm: 10.9,
  };
  await owner.create('/sizing-runs', { ...buildDesign(), wellId: well.id, chosenModel });
  await phone.launch(owner);
  await openWell(phone);
  await phone.tap(/Grundfos · 10S10-15/);
  await phone.getText(/Unlock Grundfos to see/).waitFor();
  await capture('design-19-saved-locked');
  await saveReport(phone, 'design-report-locked');
});

test('a sizing without a well', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await phone.setOffline(true);
  await sizeHouseWell(phone);
  await phone.tap(/Edit diameter and C factor/);
  await phone.fill({ 'Inside diameter': '0' });
  await capture('design-24-custom-pipe');
  await phone.fill({ 'Inside diameter': '1.2' });
  await phone.tap('Save without a pump');
  await phone.page.getByRole('searchbox').fill('Dana Whitfield');
  await phone.tapText('Dana Whitfield');
  await phone.getButton(/House well/).waitFor();
  await capture('design-25-choose-well');
  await phone.tap(/House well/);
  await phone.tap(/No pump chosen/);
  await capture('design-26-saved-no-pump');
});

test.describe('in Spanish', () => {
  const { common, sizing, brands } = es;

  test.use({ locale: 'es-MX' });
  test.beforeEach(async ({ phone, backend }) => {
    await phone.launch(await backend.openDemoSession('ray'));
  });

  test('a sizing', async ({ phone, capture }) => {
    const { flowGpm, pumpLevelFt, pipeLenFt } = sizing.fields;
    await phone.tap(sizing.title);
    await phone.fill({ [flowGpm]: '10', [pumpLevelFt]: '135', [pipeLenFt]: '300' });
    await phone.tap(new RegExp(sizing.options.show));
    await phone.fill({ [sizing.options.yieldGpm]: '14' });
    await scrollToTop(phone.getText(sizing.options.hide));
    await capture('design-spanish-options');
    await phone.tap(new RegExp(sizing.options.hide));
    await scrollToTop(phone.getText(sizing.matches.title));
    await capture('design-spanish-matches');
    await phone.tap(/Pedrollo.*opciones/);
    await phone.getButton(brands.subscribe).waitFor();
    await capture('design-spanish-unlock');
    await phone.tap(common.close);
    await phone.tap(/35S30-11/);
    await phone.tap(sizing.compare.add);
    await phone.page
      .getByRole('dialog')
      .getByRole('button', { name: /B12-150/ })
      .click();
    await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
    await scrollToTop(phone.getText(sizing.pump.delivers));
    await capture('design-spanish-checks');
  });

  test('a new curve', async ({ phone, capture }) => {
    await phone.openTab(common.tabs.more);
    await phone.tapText(sizing.curves.title);
    await phone.tap(sizing.curves.add);
    await phone.tapText(sizing.curves.depths.title);
    await capture('design-spanish-curve-editor');
  });
});
