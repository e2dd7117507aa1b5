export const ROLES = ['cowshed', 'supervisor', 'vendor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'gu'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FODDER_CATEGORIES = ['dry', 'green'] as const;
export type FodderCategory = (typeof FODDER_CATEGORIES)[number];

export const UNITS = ['kg', 'quintal', 'tonne', 'bundle'] as const;
export type Unit = (typeof UNITS)[number];

export const FREQUENCIES = ['daily', 'alternate', 'weekly', 'custom'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const REQUEST_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'withdrawn',
  'completed',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const DELIVERY_STATUSES = [
  'scheduled',
  'in_progress',
  'out_for_delivery',
  'delivered',
  'verified',
  'flagged',
  'cancelled',
] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

/** The reasons that a supervisor picks from; the server gives the other two. */
export const CHOSEN_CANCEL_REASONS = [
  'vendor_failed',
  'shed_declined',
  'other',
] as const;
export type ChosenCancelReason = (typeof CHOSEN_CANCEL_REASONS)[number];
export const CANCEL_REASONS = [
  ...CHOSEN_CANCEL_REASONS,
  'late_approval',
  'proof_rejected',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const PROOF_KINDS = ['fodder', 'bill'] as const;
export type ProofKind = (typeof PROOF_KINDS)[number];
export const PHOTO_KINDS = [...PROOF_KINDS, 'screenshot'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export type EventType =
  | 'request_created'
  | 'request_edited'
  | 'request_withdrawn'
  | 'request_approved'
  | 'request_rejected'
  | 'request_completed'
  | 'vendor_changed'
  | 'started'
  | 'departed'
  | 'photo_taken'
  | 'wrong_code'
  | 'locked'
  | 'code_reset'
  | 'delivered'
  | 'verified'
  | 'flagged'
  | 'cancelled';

export type NotificationType =
  | 'request_submitted'
  | 'request_decided'
  | 'delivery_status'
  | 'verification'
  | 'feedback_reply';
