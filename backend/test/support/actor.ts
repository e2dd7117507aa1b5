import request from 'supertest';

/** Calls the API as one user. Each method gives a supertest request. */
export class Actor {
  id: string;

  constructor(
    readonly url: string,
    readonly token?: string,
    readonly user?: any,
  ) {
    this.id = user?.id;
  }

  /** The same session, at another server's address. */
  at({ url }) {
    return new Actor(url, this.token, this.user);
  }

  call(method, path) {
    const call = request(this.url)[method](path);
    return this.token ? call.auth(this.token, { type: 'bearer' }) : call;
  }

  get(path, query = {}) {
    return this.call('get', path).query(query);
  }

  post(path, body?) {
    return this.call('post', path).send(body);
  }

  patch(path, body) {
    return this.call('patch', path).send(body);
  }

  upload(path, file, fields = {}, name = 'photo.jpg') {
    return this.call('post', path).field(fields).attach('file', file, name);
  }

  /** Every item of a list, across its pages. */
  async all(path, query = {}) {
    const items = [];
    let cursor;
    do {
      const page = await ok(this.get(path, { limit: 200, ...query, cursor }));
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body, req } = await call;
  if (status >= 300)
    throw new Error(
      `${req.method} ${req.path} gave ${status} ${JSON.stringify(body)}`,
    );
  return body;
}

/** A refusal as one value to compare: `{ status, code, fields, ... }`. */
export async function refusal(call) {
  const { status, body } = await call;
  return { ...body, status };
}
