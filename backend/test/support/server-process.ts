import { execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ADMIN_PHONE, Programme } from './programme';

const CLI = join(__dirname, '../../../dist/backend/src/cli.js');

/** Runs the built command to its end. */
export function fodder(
  words,
  settings,
): Promise<{ status: number; text: string }> {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [CLI, ...words],
      { env: { ...process.env, ...settings }, timeout: 50_000 },
      (_, out, err) => resolve({ status: child.exitCode, text: out + err }),
    );
  });
}

/** The built server as an operator runs it, in a process of its own. */
export class ServerProcess extends Programme {
  private offset = 0;

  private constructor(
    url: string,
    readonly child: any,
    /** All that it has printed. */
    readonly output: { text: string },
  ) {
    super(url);
  }

  static async start(settings, { command = CLI, cwd = undefined } = {}) {
    const child = fork(command, ['start'], {
      cwd,
      env: { ...process.env, TZ: 'UTC', ADMIN_PHONE, ...settings },
      execArgv: ['--require', join(__dirname, 'set-clock.js')],
      silent: true,
    });
    const output = { text: '' };
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => (output.text += text));
    return new ServerProcess(
      await printed(child, output, /mode at (http\S+)/),
      child,
      output,
    );
  }

  now() {
    return new Date(Date.now() + this.offset);
  }

  /** The clock runs on from there. */
  async setTime(instant) {
    this.offset = new Date(instant).getTime() - Date.now();
    this.child.send({ offset: this.offset });
    await once(this.child, 'message');
  }

  async codeSentBy(phone, send) {
    const from = this.output.text.length;
    await send();
    return printed(
      this.child,
      this.output,
      new RegExp(`SMS to \\${phone}: (\\d{6})`),
      from,
    );
  }

  async stop(signal = 'SIGTERM') {
    if (this.child.kill(signal)) await once(this.child, 'close');
  }
}

export async function printed(child, output, pattern, from = 0) {
  for (
    const deadline = Date.now() + 60_000;
    Date.now() < deadline;
    await sleep(10)
  ) {
    const match = pattern.exec(output.text.slice(from));
    if (match) return match[1];
    if (child.stdout.closed && child.stderr.closed) break;
  }
  throw new Error(
    `The server never printed ${pattern}:\n${output.text.slice(from)}`,
  );
}
