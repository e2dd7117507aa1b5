import { sessionStore } from '../session/sessionStore';

export interface FailedCall {
  /** Method and path, without the query. */
  route: string;
  status: number;
  requestId?: string;
}

const KEPT = 10;

let calls: FailedCall[] = [];
sessionStore.subscribe((session) => {
  if (!session) calls = [];
});

/** A repeat replaces its earlier entry, so that polling cannot fill the list. */
export function noteFailedCall(call: FailedCall): void {
  const others = calls.filter(
    ({ route, status }) => route !== call.route || status !== call.status,
  );
  calls = [...others, call].slice(-KEPT);
}

/** Oldest first, for a bug report's diagnostics. */
export function recentFailedCalls(): FailedCall[] {
  return calls;
}
