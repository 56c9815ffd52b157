import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

/** Arranges and inspects the server from outside the app. */
export function createBackend(request) {
  async function send(method, path, { token = '', data = undefined } = {}) {
    const response = await request.fetch(path, {
      method,
      data,
      headers: { Authorization: `Bearer ${token}` },
    });
    expect(response.ok(), `${method} ${path}: ${await response.text()}`).toBe(true);
    return response.status() === 204 ? undefined : response.json();
  }

  /** A session with `call(method, path, body)`, which sends a request as that member. */
  async function openSession(path, data) {
    const session = await send('POST', path, { data });
    const call = (method, apiPath, body?) =>
      send(method, apiPath, { token: session.token, data: body });
    return {
      ...session,
      ...session.account.membership,
      call,
      create: (apiPath, fields) => call('POST', apiPath, { id: randomUUID(), ...fields }),
    };
  }

  async function listMessages(recipient) {
    return (await send('GET', '/dev/inbox/messages')).filter(message => message.to === recipient);
  }

  async function readLatestMessage(recipient, minCount = 1) {
    await expect
      .poll(async () => (await listMessages(recipient)).length)
      .toBeGreaterThanOrEqual(minCount);
    return (await listMessages(recipient))[0];
  }

  return {
    /** The owner of a new company that is past the setup steps and has no records. */
    async createOwner(name = 'Olive Owner') {
      const owner = await openSession('/fixtures/members', { name, role: 'owner' });
      await owner.call('PATCH', '/company/quote-defaults', { taxRate: 8 });
      return owner;
    },
    createMember: (owner, role, name = `Test ${role}`) =>
      openSession('/fixtures/members', { companyId: owner.companyId, role, name }),
    openDemoSession: firstName =>
      openSession('/fixtures/sessions', { email: `${firstName}@ridgeline.example` }),
    queryDatabase: (sql, values = []) => send('POST', '/fixtures/query', { data: { sql, values } }),
    listMessages,
    readLatestMessage,
    readCode: async (recipient, minCount = 1) =>
      /\b\d{6}\b/.exec((await readLatestMessage(recipient, minCount)).text)[0],
  };
}

/** Creates Dana Whitfield with one site and one well. */
export async function createCustomerWithWell(member, wellFields = {}) {
  const customer = await member.create('/customers', {
    name: 'Dana Whitfield',
    phone: '(512) 555-0142',
  });
  const site = await member.create('/sites', {
    customerId: customer.id,
    address: '4182 Quarry Ridge Rd',
  });
  const well = await member.create('/wells', {
    siteId: site.id,
    name: 'House well',
    ...wellFields,
  });
  return { customer, site, well };
}
