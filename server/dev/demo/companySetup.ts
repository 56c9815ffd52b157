import { randomUUID } from 'node:crypto';
import type { Mutation } from '@domain/mutations';
import { putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import { runCompanyWrite, runRuleSteps } from '../../src/records/companyWrite';
import { applySeedMutations, type SeedContext } from './seedContext';

const priceItems = [
  { name: 'Service call', unit: 'each', priceCents: 12_500, taxable: false },
  { name: 'Pull and set labor', unit: 'hr', priceCents: 16_250, taxable: false },
  { name: 'Flow test with report', unit: 'each', priceCents: 35_000, taxable: false },
  { name: 'Submersible pump, 1 hp', unit: 'each', priceCents: 134_000, taxable: true },
  { name: 'Submersible pump, 1.5 hp', unit: 'each', priceCents: 168_500, taxable: true },
  { name: 'Pressure tank, 44 gal', unit: 'each', priceCents: 68_000, taxable: true },
  { name: 'Pressure switch, 40/60', unit: 'each', priceCents: 4_800, taxable: true },
  { name: 'Drop pipe, 1″ PE', unit: 'ft', priceCents: 170, taxable: true },
  { name: 'Pump wire, 12 AWG', unit: 'ft', priceCents: 145, taxable: true },
];

export async function seedCompanySetup({ services, actors }: SeedContext): Promise<void> {
  const { companyId } = actors.owner;
  await runCompanyWrite(services.database, companyId, async write => {
    const company = await runRuleSteps(write, requireRecord('company', companyId));
    await write.saveChanges([
      putRecord('company', { ...company, plan: { ...company.plan, seats: 8 } }),
    ]);
  });
  await applySeedMutations(services, actors.owner, [
    {
      type: 'updateCompany',
      input: {
        phone: '(512) 555-0100',
        address: '410 Mill Creek Rd, Dripping Springs, TX 78620',
        taxId: '00-0004410',
        licenseNo: '59214-WP',
        insurance: 'Hill Country Mutual, GL-204118',
      },
    },
    {
      type: 'updateQuoteDefaults',
      input: {
        taxRate: 8,
        quoteValidDays: 30,
        quoteTerms: 'Half is due on approval, and the rest when the water runs.',
      },
    },
    ...priceItems.map((item): Mutation => ({
      type: 'createPriceItem',
      input: { id: randomUUID(), ...item },
    })),
  ]);
}
