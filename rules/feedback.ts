import type { Role } from './enums';
import type { FieldProblems } from './errors';
import { textProblem } from './text';

export const FEEDBACK_KINDS = ['bug', 'enquiry'] as const;
export type FeedbackKind = (typeof FEEDBACK_KINDS)[number];

export const FEEDBACK_STATUSES = ['open', 'answered', 'closed'] as const;
export type FeedbackStatus = (typeof FEEDBACK_STATUSES)[number];

export const SEVERITIES = ['blocking', 'slowing', 'minor'] as const;
export type Severity = (typeof SEVERITIES)[number];

const BUG_TOPICS = [
  'sign_in',
  'code',
  'camera',
  'location',
  'stuck',
  'wrong_text',
] as const;
const ENQUIRY_TOPICS = [
  'late',
  'quantity',
  'quality',
  'change_request',
  'shed_details',
  'vehicle_details',
  'complaint',
] as const;
export const TOPICS = [...BUG_TOPICS, ...ENQUIRY_TOPICS, 'other'] as const;
export type Topic = (typeof TOPICS)[number];

export const TOPICS_OF: Record<FeedbackKind, readonly Topic[]> = {
  bug: [...BUG_TOPICS, 'other'],
  enquiry: [...ENQUIRY_TOPICS, 'other'],
};

const ASKED_BY: Record<Role, readonly Topic[]> = {
  cowshed: ['late', 'quantity', 'quality', 'change_request', 'shed_details'],
  vendor: ['late', 'quantity', 'shed_details', 'vehicle_details'],
  supervisor: ['late', 'quality', 'shed_details', 'vehicle_details'],
  admin: [],
};

export function topicsFor(kind: FeedbackKind, role: Role): readonly Topic[] {
  return kind === 'bug'
    ? TOPICS_OF.bug
    : [...ASKED_BY[role], 'complaint', 'other'];
}

/** How long ago a report was opened or reopened: from, and up to, so many days. */
export const AGE_BANDS = {
  day: [0, 1],
  three_days: [1, 3],
  week: [3, 7],
  older: [7, null],
} as const;
export type AgeBand = keyof typeof AGE_BANDS;
export const AGES = Object.keys(AGE_BANDS) as AgeBand[];

export const FEEDBACK_LIMITS = {
  subject: 120,
  message: 4000,
  appVersion: 40,
  diagnosticText: 300,
  diagnosticList: 10,
  reportsPerHour: 20,
  figureDays: 30,
} as const;

export const PERMISSION_STATES = [
  'granted',
  'denied',
  'undetermined',
  'unknown',
] as const;
export type PermissionState = (typeof PERMISSION_STATES)[number];

export function messageProblem(message: string): FieldProblems[string] {
  return textProblem(message, { max: FEEDBACK_LIMITS.message });
}

export function reportProblems(report: {
  subject: string;
  message: string;
}): FieldProblems<'subject' | 'message'> {
  return {
    subject: textProblem(report.subject, { max: FEEDBACK_LIMITS.subject }),
    message: messageProblem(report.message),
  };
}

/** Whether the shed's supervisor reads a report, besides the admins. */
export function reachesSupervisor(
  role: Role,
  report: { kind: FeedbackKind; topic?: Topic; deliveryId?: string },
): boolean {
  if (report.kind === 'bug' || report.topic === 'complaint') return false;
  return role === 'cowshed' || (role === 'vendor' && !!report.deliveryId);
}

/**
 * A program's own words, such as an error's, cut to fit and without anything
 * that could be a token, a code or a position.
 */
export function withoutSecrets(text: string): string {
  const masked = text
    .replace(/eyJ[\w.-]+/g, '…')
    .replace(/\d+\.\d{2,}|\d(?:[ -]?\d){5,}/g, '…');
  return [...masked].slice(0, FEEDBACK_LIMITS.diagnosticText).join('');
}
