import type { PermissionResponse } from 'expo';

/** `askable`: the system will still show its question. `denied`: only Settings can help. */
export type Refusal = 'askable' | 'denied';

export function refusalIn({
  status,
  canAskAgain,
}: PermissionResponse): Refusal | null {
  const state: string = status;
  if (state === 'granted') return null;
  return state === 'undetermined' && canAskAgain ? 'askable' : 'denied';
}
