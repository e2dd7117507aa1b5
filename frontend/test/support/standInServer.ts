import { jwtDecode } from 'jwt-decode';
import { canMove } from '#rules/transitions';
import { type Answer, type Call, refusal } from './network';

/** The calls that the outbox makes, with the real server's idempotency. */
export function standInServer() {
  const statuses = new Map<string, any>();
  const revoked = new Set<string>();
  const firstCalls = new Map<string, { print: string; answer: Answer }>();
  const hasVehicle = new Set<string>();
  /** Every change made, in order. */
  const landed: (Call & { userId: string })[] = [];
  const points = new Map<string, { userId: string }>();

  function act(call: Call, userId: string): Answer {
    const [, , id, verb] = call.path.split('/');
    const deliveryId = call.body.deliveryId ?? id;
    const status = statuses.get(deliveryId) ?? 'scheduled';
    if (verb === 'activate') hasVehicle.add(userId);
    if (verb === 'status') {
      if (!canMove(status, call.body.status))
        return refusal('illegal_transition');
      if (!hasVehicle.has(userId)) return refusal('vehicle_required');
      statuses.set(deliveryId, call.body.status);
    }
    const needsTrip = verb === 'locations' || call.body.deliveryId;
    if (needsTrip && status !== 'out_for_delivery')
      return refusal('illegal_transition');
    if (verb === 'locations') {
      if (call.body.points.length > 500) return refusal('invalid_input');
      for (const { recordedAt } of call.body.points)
        points.set(`${deliveryId} ${recordedAt}`, { userId });
    }
    const number = landed.push({ ...call, userId });
    const record = { reference: `F-${number}`, storageKey: `key-${number}` };
    return { status: 201, body: { id: `record-${number}`, ...record } };
  }

  function handle(call: Call): Answer {
    if (call.path === '/health') return { body: { status: 'ok' } };
    const token = call.headers.Authorization?.slice('Bearer '.length);
    if (!token || revoked.has(token)) return refusal('unauthorized');
    const userId = jwtDecode(token).sub!;
    if (call.method === 'GET') return refusal('not_found');
    if (!call.headers['Idempotency-Key']) return act(call, userId);

    const key = `${userId} ${call.headers['Idempotency-Key']}`;
    const print = JSON.stringify([call.path, call.body]);
    const first = firstCalls.get(key);
    if (first)
      return first.print === print
        ? first.answer
        : refusal('idempotency_conflict');
    const answer = act(call, userId);
    if (answer.status === 201) firstCalls.set(key, { print, answer });
    return answer;
  }

  return { handle, landed, points, statuses, revoked };
}
