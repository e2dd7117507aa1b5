import { indiaClock } from '#rules/days';
import { LIMITS } from '#rules/limits';
import type { Cell } from '../http/csv';
import type { Page, PageQuery } from '../http/page.dto';
import type { FeedbackDto } from './dto/feedback.dto';

const inIndia = (instant: string | null): Cell =>
  instant && indiaClock(instant).toISOString().slice(0, 16).replace('T', ' ');

const COLUMNS: Record<string, (report: FeedbackDto) => Cell | undefined> = {
  Reference: (report) => report.reference,
  'Sent (IST)': (report) => inIndia(report.createdAt),
  Kind: (report) => report.kind,
  Topic: (report) => report.topic,
  Severity: (report) => report.severity,
  Status: (report) => report.status,
  Subject: (report) => report.subject,
  Message: (report) => report.message,
  Sender: ({ sender }) => sender.name,
  Phone: ({ sender }) => sender.phone,
  Role: ({ sender }) => sender.role ?? 'unverified',
  Shed: ({ sender }) => sender.shed?.name,
  Language: (report) => report.language,
  'App version': (report) => report.appVersion,
  'Assigned to': (report) => report.assigneeName,
  'First reply (IST)': (report) => inIndia(report.firstReplyAt),
  'Closed (IST)': (report) => inIndia(report.closedAt),
  Helped: ({ helpful }) => (helpful === null ? null : helpful ? 'yes' : 'no'),
  Id: (report) => report.id,
  'Duplicate of': (report) => report.duplicateOfId,
  'Request id': (report) => report.requestId,
  'Delivery id': (report) => report.deliveryId,
};

export const EXPORT_HEADER = Object.keys(COLUMNS);

export async function* exportRows(
  readPage: (page: PageQuery) => Promise<Page<FeedbackDto>>,
): AsyncIterable<Cell[]> {
  let cursor: string | undefined;
  do {
    const page = await readPage({ limit: LIMITS.pageSize, cursor });
    for (const report of page.items)
      yield Object.values(COLUMNS).map((cellOf) => cellOf(report) ?? null);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
