import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { ADMIN_PHONE } from './programme';

/** An operator's SMS gateway on loopback, with the settings of a production server that uses it. */
export class SmsGateway {
  status = 200;
  readonly received = [];
  private readonly server = createServer(async (request, response) => {
    this.received.push({
      authorization: request.headers.authorization,
      ...((await json(request)) as object),
    });
    response.writeHead(this.status, { Connection: 'close' }).end();
  });

  static async start() {
    const gateway = new SmsGateway();
    await once(gateway.server.listen(0, '127.0.0.1'), 'listening');
    return gateway;
  }

  get settings() {
    const { port } = this.server.address() as { port: number };
    return {
      NODE_ENV: 'production',
      TOKEN_SECRET: 't'.repeat(32),
      CODE_KEY: 'c'.repeat(32),
      ADMIN_PHONE,
      SMS_GATEWAY_URL: `http://127.0.0.1:${port}/send`,
      SMS_GATEWAY_TOKEN: 'letmein',
    };
  }

  /** Takes the place of a server's own, since production prints no code. */
  codeSentBy = async (phone, send) => {
    await send();
    return this.received.findLast(({ to }) => to === phone).code;
  };

  close() {
    this.server.close();
  }
}
