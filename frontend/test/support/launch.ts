/** The services as a fresh process has them: nothing kept but the phone. */
export function launch() {
  jest.resetModules();
  return {
    ...require('@/services/api/client'),
    ...require('@/services/api/exchange'),
    ...require('@/services/api/failedCalls'),
    ...require('@/services/cache/diskCache'),
    ...require('@/services/drafts'),
    ...require('@/services/files/fileStore'),
    ...require('@/services/outbox/outbox'),
    ...require('@/services/outbox/overlay'),
    ...require('@/services/outbox/sender'),
    ...require('@/services/outbox/shelf'),
    ...require('@/services/session/auth'),
    ...require('@/services/session/sessionStore'),
  };
}

/** Lets everything run that is not waiting for a timer or the server. */
export function settle() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}
