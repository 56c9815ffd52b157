import { es } from '../../i18n/es';
import { getChoice } from '../support/equipment';
import { test } from '../support/fixtures';
import { createShop, createTruck, getCheckbox, openShop } from '../support/mechanics';

test('a mechanic’s trucks', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('walt'));
  await capture('mechanics-01-today');
  await phone.tap(/Unit 12 · Ford/);
  await capture('mechanics-02-truck');
  await phone.getText('DOT inspection, passed').scrollIntoViewIfNeeded();
  await capture('mechanics-03-truck-log');
  await phone.tap('Log service');
  await capture('mechanics-04-log-service');
  await phone.tap(/^Service: /);
  await capture('mechanics-04-service-picker');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('Add interval');
  await phone.tap('Save');
  await capture('mechanics-05-interval');
  await phone.tap('Back');
  await phone.tap('Check tools');
  await getCheckbox(phone, 'Crimper').click();
  await capture('mechanics-06-tool-check');
});

test('the menus of a truck', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('walt'));
  await phone.setOffline(true);
  await phone.tap(/Unit 14 · Ram/);
  await phone.tap(/Left rear work light/);
  await capture('mechanics-22-problem-menu');
  await phone.tapText('Log the repair');
  await phone.getText(/marks the reported problem as fixed/).waitFor();
  await capture('mechanics-23-log-repair');
  await phone.tap('Back');
  await phone.tap(/Oil and filter.*Every/);
  await capture('mechanics-24-interval-menu');
  await phone.tapText('Edit interval');
  await phone.getField('Months').waitFor();
  await phone.chooseMenuItem('Delete interval');
  await phone.getButton('Delete').waitFor();
  await capture('mechanics-25-delete-interval');
  await phone.tap('Delete');
  await phone.getButton('Log service').waitFor();
  await phone.tap('More actions');
  await capture('mechanics-25-truck-menu');
  await phone.tapText('Retire truck');
  await phone.getText(/This truck is retired/).waitFor();
  await phone.tap('Back');
  await openShop(phone);
  await capture('mechanics-26-trucks');
});

test('load lists', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('walt'));
  await phone.setOffline(true);
  await phone.tap('Other days');
  await capture('mechanics-07-loads');
  await phone.tap(/Annual checkup.*1 of 4/);
  await getCheckbox(phone, /Discharge hose/).click();
  await capture('mechanics-08-load-list');
  await phone.tap('Edit Discharge hose');
  await capture('mechanics-08-load-item');
  await phone.tap('Back');
  await phone.tap('More actions');
  await capture('mechanics-08-load-menu');
  await phone.tap('Close');
  await phone.tap(/Annual checkup/);
  await phone.getText('Discharge hose').scrollIntoViewIfNeeded();
  await capture('mechanics-09-job');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.page.getByRole('radio', { name: 'Today' }).click();
  await phone.tap(/No water, pull pump/);
  await capture('mechanics-10-new-load-list');
});

test('shop orders', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('walt'));
  await phone.tap('All orders');
  await capture('mechanics-11-orders');
  await phone.tap(/Oil filter/);
  await capture('mechanics-12-order');
  await phone.tap('More actions');
  await capture('mechanics-12-order-menu');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap(/Heat-shrink/);
  await phone.tap('Mark as ordered');
  await capture('mechanics-12-supplier');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('Request parts');
  await phone.fill({ 'Item 1': 'Stainless steel check valve, 1¼″, with a drain-back port' });
  await phone.tap('Add item');
  await phone.tap('Send request');
  await capture('mechanics-13-request');
  await phone.tap(/^Job: /);
  await capture('mechanics-13-request-job');
  await phone.tap('Close');
  await phone.tap(/^Truck: /);
  await capture('mechanics-13-request-truck');
});

test('a technician’s truck', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('luis'));
  await openShop(phone);
  await phone.tap(/Unit 14/);
  await capture('mechanics-14-technician');
});

test('a company without the add-on', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.createOwner());
  await openShop(phone);
  await capture('mechanics-15-no-add-on');
});

test('a new shop', async ({ phone, openPhone, backend, capture }) => {
  const { mechanic } = await createShop(backend, await openPhone());
  await phone.launch(mechanic);
  await capture('mechanics-16-today-empty');
  await openShop(phone);
  await capture('mechanics-17-trucks-empty');
  await getChoice(phone, 'Orders').click();
  await capture('mechanics-17-orders-empty');
  await getChoice(phone, 'Trucks').click();
  await phone.tap('Add truck');
  await phone.fill({
    'Unit number': 'HOIST-2019-B',
    'Make and model': 'Freightliner M2 106 with a Smeal 12T pump hoist',
    Odometer: '1,284,500',
    'Engine hours': '28,410.5',
  });
  await capture('mechanics-18-truck-editor');
  await phone.tap('Save');
  await phone.tap(/HOIST-2019-B/);
  await capture('mechanics-19-truck-new');
  await phone.tap('Add tool');
  await capture('mechanics-20-tool-editor');
  await phone.tap('Back');
  await phone.tap('Report problem');
  await phone.tap('Send to the shop');
  await capture('mechanics-21-problem');
});

test('a shop whose add-on is turned off', async ({ phone, openPhone, backend, capture }) => {
  const { owner, turnOffAddOn } = await createShop(backend, await openPhone());
  await createTruck(owner);
  await turnOffAddOn();
  await phone.launch(owner);
  await openShop(phone);
  await capture('mechanics-27-read-only');
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('a load list and an order', async ({ phone, backend, capture }) => {
    const { loads, orders } = es.mechanics;
    await phone.launch(await backend.openDemoSession('walt'));
    await phone.tap(/Annual checkup.*1 de 4/);
    await phone.getText(loads.title).waitFor();
    await capture('spanish-mechanics-load-list');
    await phone.tap(es.common.back);
    await phone.tap(orders.all);
    await capture('spanish-mechanics-orders');
    await phone.tap(/Oil filter/);
    await capture('spanish-mechanics-order');
  });
});
