const PORTAL_PAGE = '<html><body>Accept the terms to use this Wi-Fi</body></html>';
const FAULT_RATE = 0.15;

/** Holds every request and reply until `deliverMessage` picks it, in any order. */
export function createSimulatedNetwork({ api, random, countEvent, onUpload }) {
  const messages = [];

  async function callApi({ method, url, params, data, headers }) {
    if (method === 'PUT') onUpload(data);
    const response = await api.request(`${url}?${new URLSearchParams(params)}`, {
      method,
      headers,
      body: JSON.stringify(data),
    });
    const body = await response.json();
    if (![200, 401].includes(response.status)) {
      throw new Error(`${method} ${url} answered ${response.status} ${JSON.stringify(body)}`);
    }
    countEvent(`status ${response.status}`);
    return { status: response.status, data: body };
  }

  const faults = {
    loseMessage: (message) => message.reject(new Error('Timeout')),
    answerWithPortal: (message) =>
      message.resolve({ status: random.pickOne([200, 401, 410, 511]), data: PORTAL_PAGE }),
    answerWith500: (message) => message.resolve({ status: 500, data: { error: 'internal_error' } }),
    repeatRequest: (message) =>
      messages.push(message, { request: message.request, resolve() {}, reject() {} }),
  };

  function injectFault(message) {
    const name = random.pickOne(Object.keys(faults));
    countEvent(name.replace('Message', message.reply ? 'Reply' : 'Request'));
    faults[name](message);
  }

  return {
    send: (request) =>
      new Promise((resolve, reject) => messages.push({ request, resolve, reject })),
    hasMessages: () => messages.length > 0,
    async deliverMessage({ hasFaults }) {
      const [message] = messages.splice(random.nextInt(0, messages.length - 1), 1);
      if (hasFaults && random.nextFloat() < FAULT_RATE) injectFault(message);
      else if (message.reply) message.resolve(message.reply);
      else messages.push({ ...message, reply: await callApi(message.request) });
    },
  };
}
