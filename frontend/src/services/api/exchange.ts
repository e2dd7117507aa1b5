import { API_ERRORS } from '#rules/errors';
import { API_URL, CALL_TIMEOUT_MS, TRANSFER_TIMEOUT_MS } from '@/constants/api';
import type { Session } from '@/types/api';
import { endSession, hasExpired, sessionStore } from '../session/sessionStore';
import { createStore } from '../store';
import { ApiError, type ErrorDetails } from './errors';
import { noteFailedCall } from './failedCalls';

/** The latest evidence of whether the server can be reached. */
export const onlineStore = createStore(true);

export interface Exchange<Result> {
  method: string;
  url: string;
  headers?: Record<string, string>;
  body?: string | FormData;
  /** A file goes up or down, so the call gets longer. */
  isTransfer?: boolean;
  /** The current one unless given; null calls as nobody. */
  session?: Session | null;
  read: (response: Response) => Promise<Result>;
}

async function refusalIn(response: Response): Promise<ApiError> {
  const { status } = response;
  const requestId = response.headers.get('X-Request-Id') ?? undefined;
  const body = (await response.json().catch(() => null)) as ErrorDetails | null;
  if (body && body.code in API_ERRORS)
    return new ApiError({ ...body, status, requestId }, body);
  // A proxy or a Wi-Fi sign-in page answered, which says nothing about the call.
  const code = status === 413 ? 'too_large' : 'unavailable';
  return new ApiError({ code, status, requestId });
}

async function answerTo<Result>(
  { method, url, headers, body, isTransfer, read }: Exchange<Result>,
  token: string | undefined,
): Promise<Result> {
  const deadline = new AbortController();
  const timer = setTimeout(
    () => deadline.abort(),
    isTransfer ? TRANSFER_TIMEOUT_MS : CALL_TIMEOUT_MS,
  );
  try {
    const response = await fetch(API_URL + url, {
      method,
      body,
      headers: token
        ? { ...headers, Authorization: `Bearer ${token}` }
        : headers,
      // The browser's own cache would keep codes after sign-out.
      cache: 'no-store',
      signal: deadline.signal,
    });
    if (response.status >= 400) throw await refusalIn(response);
    return await read(response);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const code = deadline.signal.aborted ? 'timeout' : 'network';
    throw new ApiError({ code, status: 0 });
  } finally {
    clearTimeout(timer);
  }
}

/** One call to the server. Whatever goes wrong is thrown as an ApiError. */
export async function exchange<Result>(
  call: Exchange<Result>,
): Promise<Result> {
  const { session = sessionStore.get() } = call;
  if (session && hasExpired(session)) {
    await endSession(session);
    throw new ApiError({ code: 'unauthorized', status: 401 });
  }
  try {
    const result = await answerTo(call, session?.token);
    onlineStore.set(true);
    return result;
  } catch (error) {
    const { code, status, requestId } = error as ApiError;
    const route = `${call.method} ${call.url.split('?')[0]}`;
    noteFailedCall({ route, status, requestId });
    // A weak signal can lose a photo and still carry everything else.
    if (status > 0 || !call.isTransfer) onlineStore.set(status > 0);
    if (session && code === 'unauthorized') await endSession(session);
    throw error;
  }
}
