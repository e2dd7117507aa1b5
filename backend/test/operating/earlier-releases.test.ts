import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ok } from '../support/actor';
import { MYSQL_URL, onMysql } from '../support/storage';
import { newInstallation, serve } from './installations';

const FIXTURES = join(__dirname, 'fixtures');

test.each(readdirSync(FIXTURES))(
  'what release %s stored opens whole',
  async (release) => {
    const folder = join(FIXTURES, release, MYSQL_URL ? 'mysql' : 'sqlite');
    const { time, answers, pictures, open, ...phones } = JSON.parse(
      readFileSync(join(folder, 'expected.json'), 'utf8'),
    );
    const settings = await newInstallation();
    cpSync(folder, settings.DATA_DIR, { recursive: true });
    if (MYSQL_URL)
      await onMysql(
        readFileSync(join(folder, 'dump.sql'), 'utf8'),
        new URL(settings.DATABASE_URL).pathname.slice(1),
      );

    const server = await serve(settings);
    await server.setTime(time);
    const [keeper, vendor] = [
      await server.signIn(phones.keeper),
      await server.signIn(phones.vendor),
    ];
    for (const [path, answer] of Object.entries(answers))
      expect(await ok(keeper.get(path))).toMatchObject(answer);
    for (const path of pictures)
      await keeper.get(path).expect(200).expect('Content-Type', 'image/jpeg');
    await vendor
      .post(`/deliveries/${open.id}/verify-code`, {
        code: open.code,
        receivedQuantity: 50,
      })
      .expect(200);
  },
);
