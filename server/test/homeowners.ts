import { randomUUID } from 'node:crypto';
import { readLatestCode } from './accounts';
import { createWell } from './records';
import { createWebBrowser, readFieldValue } from './webBrowser';

/** A well, with the ID of its customer. */
export async function createCustomerWell(member, fields = {}) {
  const well = await createWell(member, fields);
  const site = (await member.api.get(`/sites/${well.siteId}`)).body;
  return { ...well, customerId: site.customerId };
}

export function inviteCustomer(member, customerId, recipient, method = 'email') {
  return member.api.put(`/customers/${customerId}/homeowner-link`).send({ method, recipient });
}

/** A browser whose paths are relative to the company's homeowner app. */
export function createHomeBrowser(server, companyId) {
  const basePath = `/home/${companyId}/`;
  const browser = createWebBrowser(server, {}, `${basePath}sign-in`);
  const submitForm = (path, fields?) => browser.submitForm(basePath + path, fields);
  return {
    submitForm,
    openPage: (path = '') => browser.openPage(path.startsWith('/') ? path : basePath + path),
    /** Returns the hidden fields of the code form. */
    async requestCode(contactText) {
      const page = await submitForm('sign-in', { contactText });
      return { contactText, challengeToken: readFieldValue(page, 'challengeToken') };
    },
    async sendServiceRequest(fields = {}, photos = []) {
      const csrfToken = await browser.readCsrfToken();
      const request = server
        .createClient()
        .post(`${basePath}requests`)
        .field({ csrfToken, id: randomUUID(), message: 'Low pressure', ...fields });
      photos.forEach(photo => request.attach('photos', photo, 'photo.jpg'));
      return browser.sendRequest(request);
    },
  };
}

export async function createInvitedHomeowner(server, owner) {
  const well = await createCustomerWell(owner);
  const email = `${randomUUID()}@example.com`;
  await inviteCustomer(owner, well.customerId, email).expect(200);
  const browser = createHomeBrowser(server, owner.companyId);
  return { well, customerId: well.customerId, email, browser };
}

export async function createSignedInHomeowner(server, owner) {
  const homeowner = await createInvitedHomeowner(server, owner);
  const form = await homeowner.browser.requestCode(homeowner.email);
  const code = await readLatestCode(server, homeowner.email);
  const response = await homeowner.browser.submitForm('code', { ...form, code });
  const sessionCookie = response.headers['set-cookie'].at(-1);
  return { ...homeowner, sessionCookie, sessionToken: /=([^;]+)/.exec(sessionCookie)[1] };
}
