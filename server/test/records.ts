import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export async function postRecord(member, path, fields) {
  const response = await member.api
    .post(path)
    .send({ id: randomUUID(), ...fields })
    .expect(201);
  return response.body;
}

export function createCustomer(member, fields = {}) {
  return postRecord(member, '/customers', { name: 'Dana Whitfield', ...fields });
}

export async function createSite(member) {
  const customer = await createCustomer(member);
  return postRecord(member, '/sites', { customerId: customer.id, address: '4182 Quarry Ridge Rd' });
}

export async function createWell(member, fields = {}) {
  const site = await createSite(member);
  return postRecord(member, '/wells', { siteId: site.id, name: 'House well', ...fields });
}

export const priceItemFields = { name: 'Labor', unit: 'hr', priceCents: 16_250, taxable: false };

export function buildSizingRun(wellId) {
  return {
    id: randomUUID(),
    wellId,
    inputs: {
      flowGpm: 10,
      pumpLevelFt: 120,
      elevFt: 15,
      psi: 50,
      pipeLenFt: 300,
      pipeIdIn: 1.049,
      c: 150,
    },
    pipeOptionId: null,
    chosenModel: null,
  };
}

export function createImage({ width = 40, height = 20 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#0b4f6c' } });
}

export async function uploadImage(member) {
  const id = randomUUID();
  const content = await createImage().jpeg().toBuffer();
  await member.api.put(`/files/${id}`).attach('file', content, 'photo.jpg').expect(204);
  return id;
}

export async function createJob(member, fields = {}) {
  const well = await createWell(member);
  return postRecord(member, '/jobs', {
    siteId: well.siteId,
    wellId: well.id,
    title: 'No water',
    ...fields,
  });
}
