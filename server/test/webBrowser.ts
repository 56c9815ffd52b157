import { password } from './accounts';

/** A client that keeps cookies and fills in the CSRF token, as a browser's forms do. */
export function createWebBrowser(server, initialCookies = {}, formPagePath = '/web/sign-in') {
  const cookies = { ...initialCookies };

  async function sendRequest(request) {
    const pairs = Object.entries(cookies).map(([name, value]) => `${name}=${value}`);
    const response = await request.set('Cookie', pairs.join('; '));
    for (const header of response.headers['set-cookie'] ?? []) {
      const [name, value] = header.split(';')[0].split('=');
      cookies[name] = value;
    }
    return response;
  }

  const openPage = path => sendRequest(server.createClient().get(path));

  async function readCsrfToken() {
    return readFieldValue(await openPage(formPagePath), 'csrfToken');
  }

  async function submitForm(path, fields = {}) {
    const form = { csrfToken: await readCsrfToken(), ...fields };
    return sendRequest(server.createClient().post(path).type('form').send(form));
  }

  /** Passes the first step, and returns the hidden fields of the code form. */
  async function submitPassword(email) {
    const page = await submitForm('/web/sign-in', { email, password });
    return { challengeToken: readFieldValue(page, 'challengeToken'), phoneLastDigits: '' };
  }

  return { sendRequest, openPage, readCsrfToken, submitForm, submitPassword };
}

export function createSignedInBrowser(server, member) {
  return createWebBrowser(server, { wellhead_session: member.token });
}

export function readFieldValue(page, name) {
  return new RegExp(`name="${name}" value="([^"]*)"`).exec(page.text)[1];
}
