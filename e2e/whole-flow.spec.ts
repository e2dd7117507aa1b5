import { doCoreJob } from './support/core-job';
import { expect, START, test } from './support/fixtures';

// The server is in UTC and the browsers in Los Angeles. Just after midnight in
// India, it is still 1 March in both.
for (const [when, instant, today, day] of [
  ['by day', START, 'Mon, 1 Mar 2027', '2027-03-01'],
  [
    'just after midnight in India',
    '2027-03-01T18:31:00Z',
    'Tue, 2 Mar 2027',
    '2027-03-02',
  ],
])
  test(`a request goes through all three roles' screens to completed, ${when}`, async ({
    server,
    team,
    openApp,
  }) => {
    await server.setTime(instant);
    await doCoreJob(openApp, team, { fodder: 'Bajra', today });

    const deliveries = await team.supervisor.all('/deliveries');
    expect(deliveries).toMatchObject([
      { scheduledDate: day, status: 'verified', receivedQuantity: 50 },
    ]);
    // Chromium's pretend camera repeats its frames.
    expect(
      deliveries[0].warnings.filter((warning) => warning !== 'reused_photo'),
    ).toEqual([]);
  });
