import { type Day } from './days';
import { metresBetween, type Position } from './geo';
import { LIMITS } from './limits';
import { hasVariance } from './quantities';

/** Stored as bits, in this order: only ever add to the end. */
export const PROOF_WARNINGS = [
  'quantity_variance',
  'far_from_shed',
  'reused_photo',
  'mocked_location',
  'synced_late',
  'late_code',
] as const;
export type ProofWarning = (typeof PROOF_WARNINGS)[number];

export function warningBits(warnings: readonly ProofWarning[]): number {
  return warnings.reduce(
    (bits, warning) => bits | (1 << PROOF_WARNINGS.indexOf(warning)),
    0,
  );
}

export function warningsIn(bits: number): ProofWarning[] {
  return PROOF_WARNINGS.filter((_, index) => bits & (1 << index));
}

export interface ProofPhoto extends Position {
  mocked: boolean;
  reused: boolean;
}

export interface Proof {
  scheduledDate: Day;
  codeEnteredOn: Day;
  ordered: number;
  received: number;
  shed: Position;
  photos: readonly ProofPhoto[];
}

export function photoWarnings(
  photo: ProofPhoto,
  shed: Position,
): ProofWarning[] {
  return raised({
    far_from_shed: metresBetween(photo, shed) > LIMITS.photoDistanceMetres,
    reused_photo: photo.reused,
    mocked_location: photo.mocked,
  });
}

/** What the code check can tell. A late start and a mocked trail are noted as they arrive. */
export function proofWarnings(proof: Proof): ProofWarning[] {
  return [
    ...raised({
      quantity_variance: hasVariance(proof.ordered, proof.received),
      late_code: proof.codeEnteredOn > proof.scheduledDate,
    }),
    ...proof.photos.flatMap((photo) => photoWarnings(photo, proof.shed)),
  ];
}

function raised(
  checks: Partial<Record<ProofWarning, boolean>>,
): ProofWarning[] {
  return PROOF_WARNINGS.filter((warning) => checks[warning]);
}
