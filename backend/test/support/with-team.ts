import type { Team } from './programme';
import { START, TestServer } from './test-server';

/** One server for the file; the clock at START and a new team for each test. */
export function withTeam(receive: (team: Team, server: TestServer) => void) {
  let server: TestServer;
  beforeAll(async () => {
    server = await TestServer.start();
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    server.setTime(START);
    receive(await server.newTeam(), server);
  });
}

/** How many of the responses had each status. */
export function tally(responses) {
  const counts = {};
  for (const { status } of responses)
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
