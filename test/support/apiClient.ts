import { randomUUID } from 'node:crypto';

export const generateEmail = () => `${randomUUID()}@example.com`;

export function createApiClient(apiUrl, mailbox) {
  async function sendRequest(method, path, { token, body, headers } = {}) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  const readCode = (email) => mailbox.list(email)[0]?.text.match(/\d{6}/)[0];

  /** Signs in by mailed code, and returns the grant with request functions that carry its token. */
  async function signIn(email = generateEmail()) {
    await sendRequest('POST', '/auth/otp/request', { body: { email } });
    const { body: grant } = await sendRequest('POST', '/auth/otp/verify', {
      body: { email, code: readCode(email) },
    });
    const bindMethod = (method) => (path, body) =>
      sendRequest(method, path, { token: grant.token, body });
    return {
      ...grant,
      grant,
      get: bindMethod('GET'),
      put: bindMethod('PUT'),
      post: bindMethod('POST'),
      delete: bindMethod('DELETE'),
    };
  }

  return { apiUrl, sendRequest, readCode, signIn };
}
