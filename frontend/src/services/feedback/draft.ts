import type { FeedbackKind, Severity, Topic } from '#rules/feedback';
import { draftStore, saveDraft } from '../drafts';
import type { EntryOf } from '../outbox/items';
import { takeBack } from '../outbox/outbox';

export interface LinkedRecord {
  requestId?: string;
  deliveryId?: string;
}

export interface ReportDraft extends LinkedRecord {
  subject: string;
  message: string;
  topic?: Topic;
  severity?: Severity;
  /** The screenshot, as a name from keepFile. */
  file?: string;
  /** The error that led here, for the diagnostics. */
  error?: string;
  hasDiagnostics: boolean;
}

export const BLANK_REPORT: ReportDraft = {
  subject: '',
  message: '',
  hasDiagnostics: true,
};

export const draftNameOf = (kind: FeedbackKind): string => `report-${kind}`;

function readReportDraft(
  userId: string,
  kind: FeedbackKind,
): Promise<ReportDraft> {
  const store = draftStore(userId, draftNameOf(kind));
  return new Promise((resolve) => {
    const stop = store.subscribe(answerIfRead);
    function answerIfRead(): void {
      const saved = store.get();
      if (saved === undefined) return;
      stop();
      resolve({ ...BLANK_REPORT, ...(saved?.value as Partial<ReportDraft>) });
    }
    answerIfRead();
  });
}

/** Adds to the form's draft. What the user has already written there stays. */
export async function addToReportDraft(
  userId: string,
  kind: FeedbackKind,
  { subject = '', message = '', ...rest }: Partial<ReportDraft>,
): Promise<void> {
  const draft = await readReportDraft(userId, kind);
  // If the disk is full the draft still lives in memory.
  await saveDraft(userId, draftNameOf(kind), {
    ...draft,
    ...rest,
    subject: draft.subject.trim() ? draft.subject : subject,
    message: draft.message.includes(message)
      ? draft.message
      : `${draft.message}\n\n${message}`.trim(),
  }).catch(() => undefined);
}

/** Moves a report that the server refused from the outbox back to its form. */
export async function returnToDraft(
  userId: string,
  { id, body, file }: EntryOf<'feedback'>,
): Promise<void> {
  const { subject, message, topic, severity, requestId, deliveryId } = body;
  await addToReportDraft(userId, body.kind, {
    ...{ subject, message, topic, severity, requestId, deliveryId },
    ...(file && { file }),
    error: body.diagnostics?.error,
    hasDiagnostics: body.diagnostics !== undefined,
  });
  await takeBack(id);
}
