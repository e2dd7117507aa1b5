import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

// Text, so that it runs the same from the build and from source.
const READER = `
  const { parentPort, workerData } = require('node:worker_threads');
  const connection = new (require(workerData.driver))(workerData.file);
  connection.exec(workerData.pragmas);
  parentPort.on('message', (query) => {
    if (!query) return connection.close(), parentPort.close();
    try {
      parentPort.postMessage({ rows: connection.prepare(query.text).all(query.values) });
    } catch ({ code, message }) {
      parentPort.postMessage({ failure: { code, message } });
    }
  });`;

interface Reply {
  rows: unknown[];
  failure?: { code: string; message: string };
}

/** SQLite blocks the thread that asks it, so long reads take turns on one of their own. */
export class SqliteThread {
  private worker?: Worker;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly file: string,
    private readonly pragmas: string,
  ) {}

  rows(text: string, values: unknown[]): Promise<unknown[]> {
    const turn = this.lastTurn.then(() => this.ask(text, values));
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  async close(): Promise<void> {
    await this.lastTurn;
    if (!this.worker) return;
    this.worker.postMessage(null);
    await once(this.worker, 'exit');
  }

  private async ask(text: string, values: unknown[]): Promise<unknown[]> {
    const workerData = {
      driver: require.resolve('libsql'),
      file: this.file,
      pragmas: this.pragmas,
    };
    this.worker ??= new Worker(READER, {
      eval: true,
      execArgv: [],
      workerData,
    }).on('error', () => (this.worker = undefined));
    this.worker.postMessage({ text, values });
    const [{ rows, failure }] = (await once(this.worker, 'message')) as [Reply];
    if (failure) throw Object.assign(new Error(failure.message), failure);
    return rows;
  }
}
