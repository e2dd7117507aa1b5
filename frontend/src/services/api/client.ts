import type { Session } from '@/types/api';
import { sessionStore } from '../session/sessionStore';
import { exchange } from './exchange';

/** A query string or form fields. Empty values are left out. */
export type Params = Record<
  string,
  string | number | boolean | null | undefined
>;

export interface CallOptions {
  idempotencyKey?: string;
  /** The current one unless given; null calls as nobody. */
  session?: Session | null;
}

const REMEMBERED_ANSWERS = 60;

const lastAnswers = new Map<string, { etag: string; body: unknown }>();
sessionStore.subscribe(() => lastAnswers.clear());

function pairsOf(params: Params): [string, string][] {
  return Object.entries(params)
    .filter(([, value]) => (value ?? '') !== '')
    .map(([name, value]) => [name, String(value)]);
}

export function withQuery(path: string, params: Params = {}): string {
  const query = new URLSearchParams(pairsOf(params)).toString();
  return query ? `${path}?${query}` : path;
}

async function readJson<Result>(response: Response): Promise<Result> {
  const text = await response.text();
  return (text ? JSON.parse(text) : undefined) as Result;
}

function keyHeader({ idempotencyKey }: CallOptions): Record<string, string> {
  return idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {};
}

/** Names the last answer's ETag, so that an unchanged one comes with no body. */
function get<Result>(path: string, params?: Params): Promise<Result> {
  const url = withQuery(path, params);
  const key = `${sessionStore.get()?.user.id} ${url}`;
  const last = lastAnswers.get(key);
  return exchange({
    method: 'GET',
    url,
    // Without max-age a browser adds no-cache, and the server ignores the ETag.
    headers: last && {
      'If-None-Match': last.etag,
      'Cache-Control': 'max-age=0',
    },
    read: async (response) => {
      const isUnchanged = last && response.status === 304;
      const body = isUnchanged ? last.body : await readJson(response);
      const etag = isUnchanged ? last.etag : response.headers.get('ETag');
      lastAnswers.delete(key);
      if (etag) lastAnswers.set(key, { etag, body });
      const [oldest] = lastAnswers.keys();
      if (oldest && lastAnswers.size > REMEMBERED_ANSWERS)
        lastAnswers.delete(oldest);
      return body as Result;
    },
  });
}

const withJson =
  (method: string) =>
  <Result>(
    path: string,
    body: object = {},
    options: CallOptions = {},
  ): Promise<Result> =>
    exchange({
      method,
      url: path,
      headers: { 'Content-Type': 'application/json', ...keyHeader(options) },
      body: JSON.stringify(body),
      session: options.session,
      read: readJson<Result>,
    });

/** On a phone the file must be expo-file-system's File. */
function upload<Result>(
  path: string,
  file: Blob,
  fields: Params = {},
  options: CallOptions = {},
): Promise<Result> {
  const form = new FormData();
  pairsOf(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', file);
  return exchange({
    method: 'POST',
    url: path,
    headers: keyHeader(options),
    body: form,
    isTransfer: true,
    session: options.session,
    read: readJson<Result>,
  });
}

function download(path: string, params?: Params): Promise<ArrayBuffer> {
  return exchange({
    method: 'GET',
    url: withQuery(path, params),
    isTransfer: true,
    read: (response) => response.arrayBuffer(),
  });
}

export const api = {
  get,
  post: withJson('POST'),
  patch: withJson('PATCH'),
  upload,
  download,
};
