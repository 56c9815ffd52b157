import assert from 'node:assert/strict';
import { Agent } from 'node:http';
import axios from 'axios';
import { putRecord } from '../domain/records';

// The server can close an idle connection just as it is reused, so each request has its own.
const transportOptions = { httpAgent: new Agent({ keepAlive: false }), proxy: false };

/** A new company on the real server, with an owner who administers it and has no phone. */
export async function createServerCompany(url) {
  const http = axios.create({ baseURL: url, adapter: 'http', ...transportOptions });

  async function call(method, path, data, token = '') {
    const headers = { Authorization: `Bearer ${token}` };
    return (await http.request({ method, url: path, data, headers })).data;
  }

  const owner = await call('post', '/fixtures/members', { name: 'Owner', role: 'owner' });
  const { companyId } = owner.account.membership;
  const recordsPath = `/fixtures/companies/${companyId}/records`;

  /** Every record by type, read from its table and not through sync. */
  const loadRecords = () => call('get', recordsPath);

  const [company] = (await loadRecords()).company;
  const plan = { ...company.plan, mechanics: true };
  await call('post', recordsPath, [putRecord('company', { ...company, plan, taxRate: 8.25 })]);

  return {
    url,
    companyId,
    loadRecords,
    async addMember(role) {
      const { account } = await call('post', '/fixtures/members', { companyId, role, name: role });
      return { id: account.membership.memberId, email: account.email };
    },
    createSession: member => call('post', '/fixtures/sessions', { email: member.email }),
    revokeSession: token =>
      http.post('/auth/logout', undefined, {
        headers: { Authorization: `Bearer ${token}` },
        validateStatus: status => status === 204 || status === 401,
      }),
    changeRole: (member, role) => call('put', `/members/${member.id}/role`, { role }, owner.token),
    /** Sends a request that a phone's axios client has prepared. Resolves to the unparsed response. */
    async forwardRequest(config) {
      const sendRequest = axios.getAdapter('http');
      const overrides = {
        signal: undefined,
        timeout: 0,
        validateStatus: null,
        ...transportOptions,
      };
      const { status, headers, data } = await sendRequest({ ...config, ...overrides });
      assert.ok(status < 500, `${config.method} ${config.url} answered ${status}`);
      return { status, headers, data };
    },
  };
}
