import { useRef, useState } from 'react';
import type { FieldProblems } from '#rules/errors';
import type { CallOptions } from '@/services/api/client';
import { type ApiError, isTemporary, toApiError } from '@/services/api/errors';
import { refreshQueries } from '@/services/cache/queries';
import { newId } from '@/services/ids';

export type ActionResult<Result> =
  | { ok: true; data: Result }
  /** The error is null for a second tap, which is ignored. */
  | { ok: false; error: ApiError | null };

export interface ApiAction<Input, Result> {
  /** Never throws. */
  run: (input: Input) => Promise<ActionResult<Result>>;
  isRunning: boolean;
  error: ApiError | null;
  fields: FieldProblems;
  reset: () => void;
}

/** Answers which mean that the record on screen is out of date. */
const OUTDATED_STATUSES = [409, 422, 423];

/**
 * A change that needs the server now and is never queued. Pass `options` on
 * to the call: its idempotency key is kept until the server has answered, so
 * trying the same input again after a lost reply changes nothing twice. Put
 * all that varies, the record's id too, in the input.
 */
export function useApiAction<Input = void, Result = unknown>(
  send: (input: Input, options: CallOptions) => Promise<Result>,
  { isLocal = false } = {},
): ApiAction<Input, Result> {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const isBusy = useRef(false);
  const unanswered = useRef<{ input: string; key: string }>(null);

  async function run(input: Input): Promise<ActionResult<Result>> {
    if (isBusy.current) return { ok: false, error: null };
    isBusy.current = true;
    setIsRunning(true);
    setError(null);

    const text = JSON.stringify([input]);
    if (unanswered.current?.input !== text)
      unanswered.current = { input: text, key: newId() };
    try {
      const data = await send(input, {
        idempotencyKey: unanswered.current.key,
      });
      unanswered.current = null;
      if (!isLocal) void refreshQueries();
      return { ok: true, data };
    } catch (thrown) {
      const failure = toApiError(thrown);
      if (!isTemporary(failure)) unanswered.current = null;
      if (OUTDATED_STATUSES.includes(failure.status)) void refreshQueries();
      setError(failure);
      return { ok: false, error: failure };
    } finally {
      isBusy.current = false;
      setIsRunning(false);
    }
  }

  return {
    run,
    isRunning,
    error,
    fields: error?.fields ?? {},
    reset: () => setError(null),
  };
}

/** One that changes only the phone. The outbox reloads the screens once the server has it. */
export function useLocalAction<Input = void, Result = unknown>(
  work: (input: Input) => Promise<Result>,
): ApiAction<Input, Result> {
  return useApiAction(work, { isLocal: true });
}
