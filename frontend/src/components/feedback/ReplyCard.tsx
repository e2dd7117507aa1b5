import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FEEDBACK_LIMITS, messageProblem } from '#rules/feedback';
import { useLocalAction } from '@/hooks/useApiAction';
import { useDraft } from '@/hooks/useDraft';
import { enqueue } from '@/services/outbox/outbox';
import type { Report } from '@/types/reports';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { TextField } from '../ui/TextField';
import { ReadyAnswers } from './ReadyAnswers';

interface ReplyCardProps {
  report: Report;
  isSender: boolean;
}

export function ReplyCard({ report, isSender }: ReplyCardProps): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft(`reply-${report.id}`, { message: '' });
  const { message } = draft.value;
  const queueing = useLocalAction(enqueue);
  const [wasTried, setWasTried] = useState(false);
  const problem = messageProblem(message);
  const write = (typed: string): void => draft.update({ message: typed });

  async function send(): Promise<void> {
    setWasTried(problem !== undefined);
    if (problem) return;
    const { ok } = await queueing.run({
      kind: 'reply',
      feedbackId: report.id,
      body: { message },
      label: { subject: report.subject },
    });
    if (ok) draft.clear();
  }

  return (
    <Card>
      {!isSender && (
        <ReadyAnswers report={report} written={message} onChange={write} />
      )}
      <TextField
        multiline
        label={t(`feedback.thread.${isSender ? 'writeBack' : 'answer'}`)}
        hint={
          isSender && report.status !== 'open'
            ? t('feedback.thread.reopens')
            : undefined
        }
        value={message}
        problem={wasTried ? problem : undefined}
        limits={{ too_long: FEEDBACK_LIMITS.message }}
        onChange={write}
      />
      <ErrorNotice error={queueing.error} />
      <Button
        icon="send"
        label={t('feedback.form.send')}
        busy={queueing.isRunning}
        onPress={() => void send()}
      />
    </Card>
  );
}
