import type { NestExpressApplication } from '@nestjs/platform-express';

const GRACE_MS = 30_000;
const CHECK_EVERY_MS = 200;

/** Calls in flight finish before the database closes. */
export function stopOnSignal(app: NestExpressApplication): void {
  let isStopping = false;
  const stop = (): void => {
    if (isStopping) return;
    isStopping = true;
    const server = app.getHttpServer();
    // A kept-alive connection would otherwise go on bringing new calls.
    setInterval(() => server.closeIdleConnections(), CHECK_EVERY_MS);
    setTimeout(() => server.closeAllConnections(), GRACE_MS);
    void app.close().then(() => process.exit(0));
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);

  // npm signals only the shell that it ran us in, which then leaves us orphaned.
  if (process.env.npm_lifecycle_event) {
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && stop(), CHECK_EVERY_MS).unref();
  }
}
