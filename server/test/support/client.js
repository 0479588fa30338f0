/** An answer other than 2xx. */
export class Refused extends Error {
  constructor(call, { status, body }) {
    super(body?.message ?? `${call} answered ${status}`);
    Object.assign(this, { call, status, code: body?.code, details: body?.details });
  }
}

// A transport takes { method, path, headers, payload } and gives { status, headers, bytes }.

export const overHttp =
  (baseUrl) =>
  async ({ method, path, headers, payload }) => {
    const reply = await fetch(new URL(path, baseUrl), { method, headers, body: payload, redirect: 'manual' });
    const bytes = Buffer.from(await reply.arrayBuffer());
    return { status: reply.status, headers: Object.fromEntries(reply.headers), bytes };
  };

export const inProcess =
  (currentApp) =>
  async ({ path, ...request }) => {
    const reply = await currentApp().inject({ ...request, url: path });
    return { status: reply.statusCode, headers: reply.headers, bytes: reply.rawPayload };
  };

export class Client {
  #transport;

  constructor(transport, token) {
    this.#transport = transport;
    this.token = token;
  }

  /** Never throws for a status. A `body` that is a Buffer goes as it is, under the media `type`. */
  async send(method, path, body, { type = 'application/json', headers } = {}) {
    const reply = await this.#transport({
      method,
      path,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': type }),
        ...headers,
      },
      payload: body === undefined || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const isJson = reply.headers['content-type']?.startsWith('application/json');
    return { ...reply, body: isJson ? JSON.parse(reply.bytes) : reply.bytes };
  }

  async #call(method, path, body, options) {
    const reply = await this.send(method, path, body, options);
    if (reply.status >= 300) throw new Refused(`${method} ${path}`, reply);
    return reply.body;
  }

  get(path, query) {
    return this.#call('GET', query ? `${path}?${new URLSearchParams(query)}` : path);
  }

  post(path, body = {}, options) {
    return this.#call('POST', path, body, options);
  }

  patch(path, body, options) {
    return this.#call('PATCH', path, body, options);
  }

  /** Every item of a list, over all its pages. */
  async list(path, query) {
    const items = [];
    let after;
    do {
      const page = await this.get(path, { limit: 200, ...query, ...(after && { after }) });
      items.push(...page.items);
      after = page.next;
    } while (after);
    return items;
  }
}
