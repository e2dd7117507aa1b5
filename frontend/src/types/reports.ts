import type { Schema } from './api';

export type Report = Schema<'FeedbackDto'>;
export type ReportDetail = Schema<'FeedbackDetailDto'>;
/** A list's row stands in until the thread has loaded. */
export type ShownReport = Report & Partial<ReportDetail>;
export type Diagnostics = Schema<'DiagnosticsDto'>;
