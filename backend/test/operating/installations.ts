import { ServerProcess } from '../support/server-process';
import { SmsGateway } from '../support/sms-gateway';
import { emptyStorage } from '../support/storage';

const cleanUps = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

const afterThisTest = (cleanUp) => cleanUps.push(cleanUp);

/** The settings of an empty installation, removed after the test. */
export async function newInstallation(more = {}) {
  const storage = await emptyStorage();
  afterThisTest(storage.remove);
  return { ...storage.settings, ...more };
}

/** The built server, stopped after the test. */
export async function serve(settings) {
  const server = await ServerProcess.start(settings);
  afterThisTest(() => server.stop('SIGKILL'));
  return server;
}

export async function smsGateway() {
  const gateway = await SmsGateway.start();
  afterThisTest(() => gateway.close());
  return gateway;
}

/** Listens on a free loopback port until the test ends, and gives the port. */
export async function listen(server) {
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  afterThisTest(() => server.close());
  return server.address().port;
}
