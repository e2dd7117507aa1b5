import { withoutSecrets } from '#rules/feedback';
import type { ErrorDetails } from '../api/errors';
import { i18n } from '../i18n';
import type { ReportDraft } from './draft';

/** For whoever fixes it: what was thrown, or the server's refusal. */
function describeError(error: unknown): string {
  const { code, status, name, message } = error as Partial<
    ErrorDetails & Error
  >;
  return withoutSecrets(
    status === undefined
      ? `${name ?? 'Error'}: ${message ?? String(error)}`
      : `${code} (${status})`,
  );
}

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
