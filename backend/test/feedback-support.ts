import { ok } from './support/actor';

export const body = (fields = {}) => ({
  kind: 'bug',
  subject: 'Camera',
  message: 'It stays black',
  appVersion: '0.1.0',
  ...fields,
});

export const DIAGNOSTICS = {
  device: 'Redmi 9A',
  os: 'Android 10',
  online: true,
  network: 'cellular',
  camera: 'denied',
  location: 'granted',
  backgroundLocation: 'undetermined',
  notifications: 'granted',
  outboxWaiting: 2,
  outboxRefused: 0,
  screens: ['/vendor', '/deliveries/[id]'],
  failedCalls: [{ route: 'POST /photos', status: 503, requestId: 'a-1' }],
};

export const send = (actor, fields = {}) =>
  ok(actor.post('/feedback', body(fields)));

export const answer = (actor, { id }, message = 'Try again', more = {}) =>
  ok(actor.post(`/feedback/${id}/replies`, { message, ...more }));

export const idsIn = async (actor, query = {}) =>
  (await actor.all('/feedback', query)).map(({ id }) => id);
