import { es } from '../../i18n/es';
import { test } from '../support/fixtures';

const { tabs, back } = es.common;

test.use({ locale: 'es-MX' });

async function openWell(phone) {
  await phone.openTab(tabs.customers);
  await phone.page.getByRole('searchbox').fill('Dana Whitfield');
  await phone.tapText('Dana Whitfield');
  await phone.tapText('House well');
}

test('signing in', async ({ phone, capture }) => {
  await phone.page.goto('/');
  await phone.tap(es.auth.signIn);
  await capture('spanish-sign-in');
});

test('a technician’s day', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('cody'));
  await capture('spanish-today-technician');
  await phone.tap(es.today.openJob);
  await capture('spanish-job');
  await phone.getText(es.jobs.lines.title).scrollIntoViewIfNeeded();
  await capture('spanish-job-lines');
  await phone.tap(back);
  await phone.openTab(tabs.more);
  await phone.tapText(es.more.myTime);
  await capture('spanish-my-time');
});

test('a mechanic’s day', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('walt'));
  await capture('spanish-today-mechanic');
  await phone.tap(/Unidad 12 · Ford/);
  await capture('spanish-truck');
});

test.describe('an owner', () => {
  test.beforeEach(async ({ phone, backend }) => phone.launch(await backend.openDemoSession('ray')));

  test('the Board', async ({ phone, capture }) => {
    await capture('spanish-today-owner');
    await phone.openTab(tabs.board);
    await capture('spanish-board');
    await phone.tapText(es.board.views.week);
    await capture('spanish-board-week');
    await phone.tap(es.board.newCall);
    await capture('spanish-new-call');
  });

  test('money', async ({ phone, capture }) => {
    await phone.openTab(tabs.money);
    await capture('spanish-money');
    await phone.page.getByRole('searchbox').fill('INV-0017');
    await phone.tap(/INV-0017/);
    await capture('spanish-invoice');
    await phone.tap(es.billing.payments.record);
    await capture('spanish-payment');
  });

  test('a well', async ({ phone, capture }) => {
    await openWell(phone);
    await capture('spanish-well');
    await phone.tap(/Aforo.*gpm durante/);
    await capture('spanish-flow-test');
    await phone.tap(back);
    await phone.tap(es.equipment.well.inOut);
    await capture('spanish-equipment');
  });

  test('sizing', async ({ phone, capture }) => {
    const { flowGpm, elevFt, pipeLenFt } = es.sizing.fields;
    await openWell(phone);
    await phone.tap(es.sizing.sizePump);
    await phone.fill({ [flowGpm]: '10', [elevFt]: '15', [pipeLenFt]: '300' });
    await capture('spanish-sizing');
    await phone.tap(/Ideal: /);
    await capture('spanish-pump');
    await phone.tap(es.sizing.quote.add);
    await phone.getText(/Submersible pump, /).scrollIntoViewIfNeeded();
    await capture('spanish-quote');
  });

  test('More', async ({ phone, capture }) => {
    await phone.openTab(tabs.more);
    await capture('spanish-more');
    for (const name of ['team', 'timesheets', 'pumpBrands', 'serviceRequests', 'checkupsDue']) {
      await phone.tapText(es.more[name]);
      await capture(`spanish-${name}`);
      await phone.tap(back);
    }
    await phone.tap(es.settings.title);
    await capture('spanish-settings');
    await phone.tapText(es.settings.export);
    await capture('spanish-export');
  });
});
