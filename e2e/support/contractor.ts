import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createCustomerWithWell } from './backend';
import { photoFile } from './jobs';
import { connectPayments } from './payments';

const lines = [
  { desc: 'Submersible pump, 1 hp', qty: 1, unit: 'each', unitCents: 134_000, taxable: true },
  { desc: 'Drop pipe, 1″ PE', qty: 200, unit: 'ft', unitCents: 170, taxable: true },
  { desc: 'Pull and set labor', qty: 4, unit: 'hr', unitCents: 16_250, taxable: false },
];

/** A company with a logo and a payment account, and the `fields` of a document of $2,464.40. */
export async function createContractor(backend, page) {
  const owner = await backend.createOwner();
  const logoFileId = randomUUID();
  await page.request.put(`/files/${logoFileId}`, {
    headers: { Authorization: `Bearer ${owner.token}` },
    multipart: {
      file: { name: 'logo.png', mimeType: 'image/png', buffer: readFileSync(photoFile) },
    },
    failOnStatusCode: true,
  });
  await owner.call('PATCH', '/company', {
    name: 'Hill Country Pump & Well Service',
    phone: '(512) 555-0100',
    licenseNo: '54821-PK',
    logoFileId,
  });
  await connectPayments(owner);
  const { customer, site } = await createCustomerWithWell(owner);
  const terms = 'One year on parts and labor.';
  return { owner, fields: { customerId: customer.id, siteId: site.id, lines, terms } };
}

/** The fields of a document of several pages, with long text and a seven-figure total. */
export async function buildLargeDocument(owner) {
  const name = 'Featherstone Ranch and Cattle Company of Blanco County';
  const { id: customerId } = await owner.create('/customers', { name });
  const address = '18420 Old Fredericksburg Road, North Pasture Gate 4, Johnson City, TX 78636';
  const { id: siteId } = await owner.create('/sites', { customerId, address });
  const drilling = {
    desc: 'Drill, case and grout three 12″ irrigation wells, with stainless screen and gravel pack',
    qty: 4350,
    unit: 'ft',
    unitCents: 28_750,
    taxable: true,
  };
  const discount = {
    desc: 'Repeat customer discount',
    qty: 1,
    unit: '',
    unitCents: -2_500_000,
    taxable: true,
  };
  return { customerId, siteId, lines: [drilling, discount, ...Array(8).fill(lines).flat()] };
}
