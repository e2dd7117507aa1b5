import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';

/** A summary makes three long scans at once. */
const MOST_THREADS = Math.min(3, availableParallelism());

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

/** A place for one read at a time. Its thread starts when it is first needed. */
interface Seat {
  worker?: Worker;
}

/** SQLite blocks the thread that asks it, so long reads take turns on a few of their own. */
export class SqliteThreads {
  private readonly free: Seat[] = Array.from(
    { length: MOST_THREADS },
    () => ({}),
  );
  private readonly waiting: ((seat: Seat) => void)[] = [];

  constructor(
    private readonly file: string,
    private readonly pragmas: string,
  ) {}

  async rows(text: string, values: unknown[]): Promise<unknown[]> {
    const seat = await this.takeSeat();
    try {
      seat.worker ??= this.startWorker().on('error', () => delete seat.worker);
      seat.worker.postMessage({ text, values });
      const [{ rows, failure }] = (await once(seat.worker, 'message')) as [
        Reply,
      ];
      if (failure) throw Object.assign(new Error(failure.message), failure);
      return rows;
    } finally {
      const next = this.waiting.shift();
      if (next) next(seat);
      else this.free.push(seat);
    }
  }

  async close(): Promise<void> {
    for (let seats = 0; seats < MOST_THREADS; seats++) {
      const { worker } = await this.takeSeat();
      worker?.postMessage(null);
      if (worker) await once(worker, 'exit');
    }
  }

  private takeSeat(): Seat | Promise<Seat> {
    return (
      this.free.pop() ?? new Promise((resolve) => this.waiting.push(resolve))
    );
  }

  private startWorker(): Worker {
    const workerData = {
      driver: require.resolve('libsql'),
      file: this.file,
      pragmas: this.pragmas,
    };
    return new Worker(READER, { eval: true, execArgv: [], workerData });
  }
}
