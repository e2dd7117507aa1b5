import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { API_ERRORS, type ApiErrorCode } from '#rules/errors';
import { phone } from './phone';

export interface Call {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  /** JSON, or a form's fields with the file's content as `file`. */
  body: any;
}

export interface Answer {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export function refusal(code: ApiErrorCode, more = {}): Answer {
  const [status, message] = API_ERRORS[code];
  return { status, body: { code, message, ...more } };
}

export function sessionOf(
  id: string,
  role = 'vendor',
  lifeSeconds = 2_592_000,
) {
  const exp = Math.floor(Date.now() / 1000) + lifeSeconds;
  const claims = JSON.stringify({ sub: id, role, exp, jti: Math.random() });
  const token = `e30.${Buffer.from(claims).toString('base64url')}.signature`;
  return { token, user: { id, role, name: id, language: 'en' } };
}

/** Through Expo's own encoder, which throws on a part that a phone cannot send. */
async function fieldsOf(form: FormData) {
  const { body } = await convertFormDataAsync(form, 'edge');
  const parts = Buffer.from(body)
    .toString()
    .matchAll(/form-data; name="(\w+)".*?\r\n\r\n(.*?)\r\n--edge/gs);
  return Object.fromEntries([...parts].map(([, name, value]) => [name, value]));
}

/** Answers every fetch with the handler; one that throws is a lost connection. */
export function serve(handler: (call: Call) => Answer | Promise<Answer>) {
  globalThis.fetch = async (address: string, init: any) => {
    if (!phone.isConnected) throw new Error('fetch failed');
    const url = new URL(address);
    const call = {
      method: init.method,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: init.headers ?? {},
      body:
        init.body instanceof FormData
          ? await fieldsOf(init.body)
          : init.body && JSON.parse(init.body),
    };
    const answer = await new Promise<Answer>((resolve, reject) => {
      init.signal.addEventListener('abort', () => reject(new Error('aborted')));
      Promise.resolve(handler(call)).then(resolve, reject);
    });
    const { status = 200, body = '', headers } = answer;
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    return {
      status,
      headers: new Headers(headers),
      text: async () => text,
      json: async () => JSON.parse(text),
    };
  };
}
