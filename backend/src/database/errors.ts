// The same failure arrives bare from a driver, or wrapped by Prisma.
interface Failure {
  code?: unknown;
  errno?: unknown;
  /** The MariaDB driver's mark for a lost or refused connection. */
  fatal?: boolean;
  kind?: unknown;
  originalCode?: unknown;
  cause?: Failure;
  meta?: { driverAdapterError?: Failure };
}

function layersOf(error: unknown): Failure[] {
  const failure = error as Failure | undefined;
  return failure
    ? [failure, ...layersOf(failure.meta?.driverAdapterError ?? failure.cause)]
    : [];
}

function hasCode(error: unknown, pattern: RegExp): boolean {
  return layersOf(error).some(({ code, errno, kind, originalCode }) =>
    [code, errno, kind, originalCode].some((each) =>
      pattern.test(String(each)),
    ),
  );
}

/** A deadlock, or a lost race for a unique value: trying again settles either. */
export function isWriteConflict(error: unknown): boolean {
  return hasCode(
    error,
    /^(P2034|P2002|TransactionWriteConflict|UniqueConstraintViolation)$/,
  );
}

const OUTAGE_CODES = [
  // The file system
  'ENOSPC|EDQUOT|EFBIG|EROFS|EIO|EMFILE',
  // SQLite, by name and by number: busy, I/O, full, cannot open
  'SQLITE_(BUSY|IOERR|FULL|CANTOPEN|READONLY).*|5|10|13|14',
  // MySQL: disk full, no connections, shutting down, table full, lock wait, read-only, killed
  '1021|1030|1040|1053|1114|1205|1290|1927',
  // Its driver: connection lost, closed or timed out
  '45001|45009|45012|45013|45026|45027|45028|45042|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT',
  // Prisma: unreachable, timed out, closed, deadlocked every time
  'P100[1238]|P1017|P2024|P2028|P2034|P2037',
];
const OUTAGE = new RegExp(`^(${OUTAGE_CODES.join('|')})$`);

/** The database is gone or the disk is full: no fault of the call, which may be tried again. */
export function isStorageFailure(error: unknown): boolean {
  return hasCode(error, OUTAGE) || layersOf(error).some(({ fatal }) => fatal);
}
