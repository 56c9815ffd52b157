import { test as baseTest } from '@playwright/test';
import { createDeployment } from '../../server/test/faults/deployment';
import { openNodePhone } from './nodePhone';

/** These tests open no browser. Each runs a built server of its own, which it may stop. */
export const test = baseTest.extend({
  async deployment({}, provide) {
    const deployment = await createDeployment();
    await provide(deployment);
    await deployment.remove();
  },
  async openPhone({ deployment }, provide) {
    const phones = [];
    await provide(async session => {
      phones.push(await openNodePhone(deployment.url, session));
      return phones.at(-1);
    });
    phones.forEach(phone => phone.close());
  },
});

export const invoiceLines = [
  { desc: 'Pump', qty: 1, unit: 'each', unitCents: 90_000, taxable: true },
];
