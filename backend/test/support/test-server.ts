import { SmsGateway } from '../../src/auth/sms.gateway';
import { Clock } from '../../src/config/clock';
import { createApp } from '../../src/create-app';
import { Database } from '../../src/database/database';
import { ADMIN_PHONE, Programme } from './programme';
import { emptyStorage } from './storage';

/** 11:30 in India on a Monday. */
export const START = '2027-03-01T06:00:00.000Z';

/** The real server in this process, with a clock that stands still until it is set. */
export class TestServer extends Programme {
  private time = new Date(START);
  private readonly codes = new Map();

  private constructor(
    url: string,
    readonly app: any,
    readonly storage: any,
  ) {
    super(url);
    app.get(Clock).now = () => this.now();
    app.get(SmsGateway).sendCode = async (phone, code) =>
      void this.codes.set(phone, code);
  }

  static async start(settings = {}) {
    const storage = await emptyStorage();
    const app = await createApp({
      ...storage.settings,
      ADMIN_PHONE,
      LOG_LEVEL: 'error',
      ...settings,
    });
    await app.listen(0, '127.0.0.1');
    return new TestServer(await app.getUrl(), app, storage);
  }

  get db(): Database {
    return this.app.get(Database);
  }

  now() {
    return new Date(this.time);
  }

  setTime(instant) {
    this.time = new Date(instant);
  }

  async codeSentBy(phone, send) {
    await send();
    return this.codes.get(phone);
  }

  async stop() {
    await this.app.close();
    await this.storage.remove();
  }
}
