import { buildDesign } from '../../test/pumps';
import { createCustomerWithWell } from '../support/backend';
import { test } from '../support/fixtures';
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
});
