import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { ok, refusal } from './support/actor';
import { picture } from './support/programme';
import { withTeam } from './support/with-team';

let team, server;
withTeam((newTeam, running) => ([team, server] = [newTeam, running]));

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });
const filesOnDisk = () =>
  readdirSync(join(server.storage.settings.DATA_DIR), {
    recursive: true,
  }).filter((name) => name.endsWith('.jpg')).length;

test('a photo is served upright, without its metadata', async () => {
  const delivery = await team.delivery('out_for_delivery');
  const file = await blank(60, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Someone' } })
    .jpeg()
    .toBuffer();
  const { id } = await ok(team.sendPhoto(delivery, 'bill', { file }));

  const { body } = await team.supervisor
    .get(`/photos/${id}`)
    .expect('Content-Type', 'image/jpeg');
  const { width, height, exif } = await sharp(body).metadata();
  expect({ width, height, exif }).toEqual({
    width: 40,
    height: 60,
    exif: undefined,
  });
});

test('a preview is small', async () => {
  const file = await blank(1600, 1200).jpeg().toBuffer();
  const { id } = await ok(
    team.keeper.upload('/photos', file, { kind: 'screenshot' }),
  );
  const preview = await ok(
    team.keeper.get(`/photos/${id}`, { size: 'preview' }),
  );
  expect(await sharp(preview).metadata()).toMatchObject({
    width: 480,
    height: 360,
  });
});

test.each(['png', 'webp'])('a %s is taken too', async (format) => {
  const file = await blank(20, 20).toFormat(format).toBuffer();
  await team.keeper.upload('/photos', file, { kind: 'screenshot' }).expect(201);
});

test('the latest take counts, until the delivery is delivered', async () => {
  const delivery = await team.delivery('photographed');
  const retake = await ok(
    team.sendPhoto(delivery, 'fodder', { takenAt: '2027-03-01T06:02:00Z' }),
  );
  await ok(
    team.sendPhoto(delivery, 'fodder', { takenAt: '2027-03-01T06:01:00Z' }),
  );
  expect((await ok(team.enterCode(delivery))).fodderPhotoId).toBe(retake.id);
  expect((await team.sendPhoto(delivery, 'fodder')).status).toBe(409);
});

test('a refused upload names its cause and leaves no file', async () => {
  const [delivery, unstarted] = [
    await team.delivery('out_for_delivery'),
    await team.delivery(),
  ];
  const before = filesOnDisk();
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  );
  for (const file of [
    Buffer.from('hello'),
    svg,
    (await picture()).subarray(0, 900),
  ]) {
    expect(
      (await refusal(team.sendPhoto(delivery, 'bill', { file }))).fields,
    ).toEqual({ file: 'not_an_image' });
  }
  const unlocated = team.vendor.upload('/photos', await picture(), {
    kind: 'bill',
    deliveryId: delivery.id,
    takenAt: '2027-03-01T06:00:00Z',
  });
  expect((await refusal(unlocated)).fields).toEqual({
    lat: 'required',
    lng: 'required',
  });
  expect(
    (await refusal(team.sendPhoto(delivery, 'bill', { lat: '' }))).fields,
  ).toEqual({ lat: 'not_a_number' });
  expect(
    (
      await team.sendPhoto(delivery, 'bill', {
        file: Buffer.alloc(15 * 1024 * 1024 + 1),
      })
    ).status,
  ).toBe(413);
  expect((await team.sendPhoto(unstarted, 'bill')).status).toBe(409);
  expect(filesOnDisk()).toBe(before);
});

test('a replayed upload is stored once', async () => {
  const file = await picture();
  const upload = (bytes) =>
    team.keeper
      .upload('/photos', bytes, { kind: 'screenshot' })
      .set('Idempotency-Key', 'shot');
  const first = await ok(upload(file));
  const before = filesOnDisk();
  expect(await ok(upload(file))).toEqual(first);
  await upload(await picture()).expect(409);
  expect(filesOnDisk()).toBe(before);
});

test('a screenshot is for its sender and for admins', async () => {
  const { id } = await ok(
    team.keeper.upload('/photos', await picture(), { kind: 'screenshot' }),
  );
  await team.keeper.get(`/photos/${id}`).expect(200);
  await (await server.admin()).get(`/photos/${id}`).expect(200);
  await team.supervisor.get(`/photos/${id}`).expect(403);
});
