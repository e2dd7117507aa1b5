import { launch } from './launch';
import { type Call, serve } from './network';
import { standInServer } from './standInServer';

export const shed = { name: 'Gopal shed', lat: 22.75, lng: 72.68 };

/** A fresh process with tracking and the camera's path loaded. */
export function launchVendor() {
  const { fetch } = globalThis;
  const app = {
    ...launch(),
    ...require('@/services/camera/proof'),
    ...require('@/services/location/access'),
    ...require('@/services/tracking/tracker'),
    ...require('@/services/tracking/trail'),
  };
  // Expo puts its own fetch back as it loads.
  globalThis.fetch = fetch;
  return app;
}

/** Serves deliveries that are out, and keeps every call. `intercept` may throw, to lose a reply. */
export function serveTrips(
  ids: string[],
  intercept = (_call: Call): unknown => _call,
) {
  const server = standInServer();
  const calls: Call[] = [];
  ids.forEach((id) => server.statuses.set(id, 'out_for_delivery'));
  serve(async (call) => {
    calls.push(call);
    const id = call.path.split('/')[2];
    if (call.path === '/notifications')
      return { body: { items: [], unread: 0 } };
    if (call.method === 'GET')
      return { body: { id, status: server.statuses.get(id) } };
    const answer = server.handle(call);
    await intercept(call);
    return answer;
  });
  const pointsOf = (id: string) =>
    [...server.points.keys()].filter((key) => key.startsWith(`${id} `));
  return { ...server, calls, pointsOf };
}
