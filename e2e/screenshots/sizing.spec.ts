import { test } from '../support/fixtures';
import { openWell } from '../support/phone';

test.beforeEach(async ({ phone, backend }) => phone.launch(await backend.openDemoSession('ray')));

async function startSizing(phone) {
  await openWell(phone);
  await phone.tap('Size pump');
  await phone.fill({ Flow: '10', 'Rise to tank': '15', 'Pipe length': '300' });
}

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView({ container: 'nearest' }));
}

test('pump design', async ({ phone, capture }) => {
  await startSizing(phone);
  await capture('design-01-inputs');
  await scrollToTop(phone.getText('Matching pumps'));
  await capture('design-02-matches');
  await phone.tap(/Best fit: /);
  await capture('design-03-pump');
  await scrollToTop(phone.getText('Wire and tank'));
  await capture('design-04-materials');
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

test('design advice', async ({ phone, capture }) => {
  await startSizing(phone);
  await phone.tap(/More details/);
  await phone.fill({ Yield: '6', '90° elbows': '4' });
  await scrollToTop(phone.getText('Fewer details'));
  await capture('design-06-options');
  await phone.tap(/Fewer details/);
  await scrollToTop(phone.getText('Matching pumps'));
  await capture('design-07-no-best-fit');
  await phone.fill({ Flow: '60', 'Pipe length': '600' });
  await scrollToTop(phone.getText('Matching pumps'));
  await capture('design-08-no-match');
});

test('company curves', async ({ phone, capture }) => {
  await phone.openTab('More');
  await phone.tapText('Company curves');
  await capture('design-09-curves');
  await phone.tap(/B12-150/);
  await capture('design-10-curve');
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
});
