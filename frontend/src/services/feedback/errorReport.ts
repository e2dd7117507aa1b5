import { i18n } from '../i18n';
import { describeError } from './diagnostics';
import type { ReportDraft } from './draft';

/** A bug report about an error, ready to send. `shown` is what the user was told. */
export function errorReport(
  error: unknown,
  shown: string,
): Partial<ReportDraft> {
  return {
    subject: i18n.t('feedback.error.subject'),
    message: i18n.t('feedback.error.message', { shown }),
    error: describeError(error),
  };
}
