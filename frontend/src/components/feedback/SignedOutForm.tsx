import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FEEDBACK_LIMITS, messageProblem } from '#rules/feedback';
import { normalizePhone } from '#rules/phones';
import { useDraft } from '@/hooks/useDraft';
import { useLanguage } from '@/hooks/useLanguage';
import { useSignedOutReport } from '@/hooks/useReports';
import { APP_VERSION } from '@/services/feedback/diagnostics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { Receipt } from './Receipt';
import { SendError } from './SendError';

export function SignedOutForm(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const draft = useDraft('sign-in-help', {
    phone: '',
    message: t('feedback.topic.sign_in.message'),
  });
  const sending = useSignedOutReport();
  const [wasTried, setWasTried] = useState(false);
  const [reference, setReference] = useState<string>();
  const { message } = draft.value;
  const phone = normalizePhone(draft.value.phone);

  async function send(): Promise<void> {
    setWasTried(true);
    if (!phone || messageProblem(message)) return;
    const body = { phone, message, language, appVersion: APP_VERSION };
    const result = await sending.run(body);
    if (!result.ok) return;
    setReference(result.data.reference);
    draft.clear();
  }

  if (reference)
    return (
      <Receipt
        title={t('feedback.sent.title')}
        reference={reference}
        message={t('feedback.signedOut.sent')}
      />
    );
  return (
    <Card title={t('feedback.signedOut.title')}>
      <Notice
        icon="lightbulb-on-outline"
        message={t('feedback.topic.sign_in.help')}
      />
      <TextField
        label={t('feedback.signedOut.phone')}
        keypad="tel"
        autoComplete="tel"
        value={draft.value.phone}
        problem={wasTried && !phone ? 'invalid_phone' : undefined}
        onChange={(typed) => draft.update({ phone: typed })}
      />
      <TextField
        multiline
        label={t('feedback.form.message')}
        value={message}
        problem={wasTried ? messageProblem(message) : undefined}
        limits={{ too_long: FEEDBACK_LIMITS.message }}
        onChange={(typed) => draft.update({ message: typed })}
      />
      <SendError error={sending.error} />
      <Button
        icon="send"
        label={t('feedback.form.send')}
        busy={sending.isRunning}
        onPress={() => void send()}
      />
    </Card>
  );
}
