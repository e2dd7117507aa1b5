import { addDays } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { ok } from '../../backend/test/support/actor';
import { wrongCode } from '../../backend/test/support/programme';

const DAY_MS = 86_400_000;
const PAST_DAYS = 6;
const REMARK = 'વરસાદને લીધે રસ્તો બંધ હતો, તેથી ઘાસચારો ભીનો અને ઓછો આવ્યો';

async function namedInGujarati(server) {
  const admin = await server.admin();
  const rename = (kind, { id }, fields) =>
    ok(admin.patch(`/admin/${kind}/${id}`, fields));
  const supervisor = await server.newUser('supervisor', {
    name: 'ભાવનાબેન ચૌધરી',
  });
  const team = await server.newTeam({
    supervisor,
    vendor: await server.newUser('vendor', {
      name: 'શ્રી ખોડિયાર ઘાસચારા સપ્લાયર્સ',
    }),
    village: await server.create('villages', {
      name: 'Rampur',
      nameGu: 'રામપુર',
      district: 'બનાસકાંઠા',
      supervisorId: supervisor.id,
    }),
    shed: { nameGu: 'શ્રી ગોપાલકૃષ્ણ ગૌશાળા અને પાંજરાપોળ' },
  });
  await rename('users', admin, { name: 'મીનાબેન શાહ' });
  await rename('users', team.keeper, { name: 'રમેશભાઈ રબારી' });
  await rename('vehicles', team.vehicle, {
    type: 'ટેમ્પો',
    driverName: 'કનુભાઈ ઠાકોર',
  });
  return team;
}

/** A week of two daily deliveries, of which the last is missed. The clock ends where it began. */
async function history(server, team) {
  const now = server.now().getTime();
  const goBack = (days) => server.setTime(now - days * DAY_MS);
  await goBack(PAST_DAYS);
  const endDate = addDays(server.today(), 2 * PAST_DAYS);
  const dry = await team.schedule({ endDate, quantity: 450, note: REMARK });
  const green = await team.schedule({
    endDate,
    quantity: 1250.5,
    fodderTypeId: Object.values<any>(team.fodder).find(
      ({ category }) => category === 'green',
    ).id,
  });
  const done = [];
  for (let day = 0; day < PAST_DAYS; day++) {
    await goBack(PAST_DAYS - day);
    done.push(await team.advance(dry[day], 'verified'));
    if (day < PAST_DAYS - 1) await team.advance(green[day], 'verified');
  }
  await goBack(0);
  return {
    approved: { id: dry[0].requestId },
    verified: done[0],
    missed: green[PAST_DAYS - 1],
    scheduled: dry[PAST_DAYS],
    upcoming: dry[PAST_DAYS + 1],
  };
}

async function todaysDeliveries(server, team) {
  const made = {
    loading: await team.delivery('in_progress'),
    onTheWay: await team.delivery('out_for_delivery'),
    locked: await team.delivery('photographed'),
    delivered: await team.delivery('delivered', {
      receivedQuantity: 35,
      photo: { lat: team.shed.lat + 0.02 },
    }),
    flagged: await team.delivery('delivered'),
    cancelled: await team.delivery(),
  };
  const { lat, lng } = team.shed;
  await ok(
    team.vendor.post(`/deliveries/${made.onTheWay.id}/locations`, {
      points: [{ lat: lat + 0.03, lng, accuracy: 8, recordedAt: server.now() }],
    }),
  );
  for (let attempt = 0; attempt < LIMITS.codeAttempts; attempt++)
    await team.enterCode(made.locked, { code: wrongCode(made.locked) });
  await ok(team.review(made.flagged, 'flagged', { comment: REMARK }));
  await ok(
    team.supervisor.post(`/deliveries/${made.cancelled.id}/status`, {
      status: 'cancelled',
      reason: 'vendor_failed',
      comment: REMARK,
    }),
  );
  return made;
}

async function otherRequests(server, team) {
  const endDate = addDays(server.today(), 29);
  const pending = await team.request({ endDate, quantity: 2500, note: REMARK });
  const rejected = await team.request();
  await ok(
    team.supervisor.post(`/requests/${rejected.id}/decision`, {
      decision: 'reject',
      version: rejected.version,
      reason: 'જથ્થો ખલાસ થઈ ગયો છે',
    }),
  );
  const withdrawn = await team.request();
  await ok(team.keeper.post(`/requests/${withdrawn.id}/withdraw`));
  const completed = { id: (await team.delivery('verified')).requestId };
  return { pending, rejected, withdrawn, completed };
}

async function reports(server, team) {
  const send = (kind, topic) =>
    ok(
      team.keeper.post('/feedback', {
        kind,
        topic,
        subject: 'આજની ડિલિવરી વિશે જણાવવાનું છે',
        message: REMARK,
        appVersion: '0.1.0',
      }),
    );
  const bug = await send('bug', 'code');
  await ok(
    (await server.admin()).post(`/feedback/${bug.id}/replies`, {
      message: 'અમે તપાસ કરીને આજે તમને ફોન કરીશું.',
    }),
  );
  return { bug, enquiry: await send('enquiry', 'late') };
}

/** A team with a few dozen records, of every status, all named in Gujarati. */
export async function busyTeam(server) {
  const team = await namedInGujarati(server);
  const records = {
    shed: team.shed,
    ...(await history(server, team)),
    ...(await todaysDeliveries(server, team)),
    ...(await otherRequests(server, team)),
    ...(await reports(server, team)),
  };
  return {
    team,
    /** Turns `/deliveries/:flagged` into the address of that record. */
    address: (path) => path.replace(/:(\w+)/g, (_, name) => records[name].id),
  };
}
