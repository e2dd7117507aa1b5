interface PrismaFailure {
  code?: string;
  meta?: { driverAdapterError?: { cause?: { kind?: string } } };
}

/** A deadlock, or a lost race for a unique value: trying again settles either. */
export function isWriteConflict(error: unknown): boolean {
  const { code, meta } = error as PrismaFailure;
  return (
    code === 'P2034' ||
    code === 'P2002' ||
    meta?.driverAdapterError?.cause?.kind === 'TransactionWriteConflict'
  );
}
