import { type ReactElement, useState } from 'react';
import { FEEDBACK_LIMITS, messageProblem } from '#rules/feedback';
import { useDeskReply } from '@/hooks/useDesk';
import { useDraft } from '@/hooks/useDraft';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import type { ShownReport } from '@/types/reports';
import { ReadyAnswers } from '../../feedback/ReadyAnswers';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Notice } from '../../ui/Notice';
import { Segmented } from '../../ui/Segmented';
import { TextField } from '../../ui/TextField';

export function DeskComposer({
  report,
}: {
  report: ShownReport;
}): ReactElement {
  const { t } = useOfficeTranslation();
  const answerKind = report.sender.verified ? 'reply' : 'call';
  const [mode, setMode] = useState<'reply' | 'call' | 'note'>(answerKind);
  // A draft for each, so that a note cannot be sent as a reply by mistake.
  const draft = useDraft(`desk-${mode}-${report.id}`, { message: '' });
  const { message } = draft.value;
  const replying = useDeskReply();
  const [wasTried, setWasTried] = useState(false);
  const problem = messageProblem(message);
  const write = (typed: string): void => draft.update({ message: typed });
  const count = report.duplicates?.length ?? 0;

  async function send(): Promise<void> {
    setWasTried(problem !== undefined);
    if (problem) return;
    const internal = mode === 'note';
    const { ok } = await replying.run({ id: report.id, message, internal });
    if (ok) draft.clear();
  }

  return (
    <Card>
      <Segmented
        label={t('desk.compose.mode')}
        value={mode}
        onChange={setMode}
        options={([answerKind, 'note'] as const).map((value) => ({
          value,
          label: t(`desk.compose.${value}.tab`),
        }))}
      />
      {mode === 'reply' && (
        <ReadyAnswers report={report} written={message} onChange={write} />
      )}
      <TextField
        multiline
        label={t(`desk.compose.${mode}.label`)}
        value={message}
        problem={wasTried ? problem : undefined}
        limits={{ too_long: FEEDBACK_LIMITS.message }}
        onChange={write}
      />
      {mode !== 'note' && count > 0 && (
        <Notice kind="warning" message={t('desk.compose.shared', { count })} />
      )}
      <ErrorNotice error={replying.error} />
      <Button
        icon={mode === 'note' ? 'lock-outline' : 'send'}
        label={t(`desk.compose.${mode}.send`)}
        busy={replying.isRunning}
        onPress={() => void send()}
      />
    </Card>
  );
}
