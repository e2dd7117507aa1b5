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
  /** The days on which the server received the start and the code. */
  startArrivedOn: Day;
  codeEnteredOn: Day;
  ordered: number;
  received: number;
  shed: Position;
  photos: readonly ProofPhoto[];
  trailWasMocked: boolean;
}

export function isFarFromShed(photo: Position, shed: Position): boolean {
  return metresBetween(photo, shed) > LIMITS.photoDistanceMetres;
}

export function proofWarnings(proof: Proof): ProofWarning[] {
  const raised: Record<ProofWarning, boolean> = {
    quantity_variance: hasVariance(proof.ordered, proof.received),
    far_from_shed: proof.photos.some((photo) =>
      isFarFromShed(photo, proof.shed),
    ),
    reused_photo: proof.photos.some((photo) => photo.reused),
    mocked_location:
      proof.trailWasMocked || proof.photos.some((photo) => photo.mocked),
    synced_late: proof.startArrivedOn > proof.scheduledDate,
    late_code: proof.codeEnteredOn > proof.scheduledDate,
  };
  return PROOF_WARNINGS.filter((warning) => raised[warning]);
}
