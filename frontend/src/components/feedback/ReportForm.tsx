import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import {
  FEEDBACK_LIMITS,
  type FeedbackKind,
  SEVERITIES,
  topicsFor,
} from '#rules/feedback';
import { useReportForm } from '@/hooks/useReportForm';
import { useLinkedRecord } from '@/hooks/useReports';
import { useScreenshot } from '@/hooks/useScreenshot';
import { useSession } from '@/hooks/useSession';
import { goBack } from '../shell/Header';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Layout';
import { Loading } from '../ui/Loading';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { CallSupervisor } from './CallSupervisor';
import { DiagnosticsCard } from './DiagnosticsCard';
import { LinkedRow } from './LinkedRow';
import { SEVERITY_LOOKS } from './looks';
import { ScreenshotCard } from './ScreenshotCard';
import { SendError } from './SendError';
import { SendProgress } from './SendProgress';
import { TopicGrid } from './TopicGrid';

interface ReportFormProps {
  kind: FeedbackKind;
  onClose?: () => void;
}

export function ReportForm({
  kind,
  onClose = goBack,
}: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const form = useReportForm(kind);
  const { value, update, isLoaded } = form.draft;
  const link = useLinkedRecord(value);
  const screenshot = useScreenshot(value.file, (file) => update({ file }));
  const scroll = useRef<ScrollView>(null);
  const wordsTop = useRef(0);
  const header = { title: t(`common.menu.${kind}`), onBack: onClose };

  // Done is not in the footer, where a second tap on Send would land on it.
  if (form.isHandedOver)
    return (
      <Screen key="receipt" {...header}>
        <SendProgress entry={form.entry} />
        <Button label={t('feedback.sent.done')} onPress={onClose} />
      </Screen>
    );
  if (!isLoaded || !user)
    return (
      <Screen {...header}>
        <Loading />
      </Screen>
    );

  function send(): void {
    if (!form.send()) scroll.current?.scrollTo({ y: wordsTop.current });
  }

  return (
    <Screen
      {...header}
      scrollRef={scroll}
      footer={
        <>
          <SendError error={form.error} />
          <Button
            icon="send"
            label={t('feedback.form.send')}
            disabled={screenshot.isBusy}
            onPress={send}
          />
        </>
      }
    >
      {(value.requestId ?? value.deliveryId) && (
        <Card>
          <Row>
            <Stack grow>
              <LinkedRow {...value} link={link} />
            </Stack>
            <IconButton
              icon="close"
              label={t('feedback.link.remove')}
              onPress={() =>
                update({ requestId: undefined, deliveryId: undefined })
              }
            />
          </Row>
        </Card>
      )}
      <Card title={t(`feedback.form.${kind}Topic`)}>
        <TopicGrid
          label={t(`feedback.form.${kind}Topic`)}
          topics={topicsFor(kind, user.role)}
          value={value.topic}
          onChange={form.chooseTopic}
        />
        {value.topic && (
          <Notice
            icon="lightbulb-on-outline"
            message={t(`feedback.topic.${value.topic}.help`)}
          />
        )}
        {kind === 'enquiry' &&
          user.role === 'cowshed' &&
          value.topic !== 'complaint' && <CallSupervisor />}
      </Card>
      <Card
        onLayout={({ nativeEvent }) => {
          wordsTop.current = nativeEvent.layout.y;
        }}
      >
        <TextField
          label={t('feedback.form.subject')}
          value={value.subject}
          problem={form.problems.subject}
          limits={{ too_long: FEEDBACK_LIMITS.subject }}
          onChange={(subject) => update({ subject })}
        />
        <TextField
          multiline
          label={t('feedback.form.message')}
          hint={t('feedback.form.messageHint')}
          value={value.message}
          problem={form.problems.message}
          limits={{ too_long: FEEDBACK_LIMITS.message }}
          onChange={(message) => update({ message })}
        />
        {kind === 'bug' && (
          <ChipGroup
            label={t('feedback.form.severity')}
            value={value.severity}
            onChange={(severity) => update({ severity })}
            options={SEVERITIES.map((severity) => ({
              value: severity,
              icon: SEVERITY_LOOKS[severity].icon,
              label: t(`feedback.severity.${severity}`),
            }))}
          />
        )}
      </Card>
      <ScreenshotCard file={value.file} screenshot={screenshot} />
      {kind === 'bug' && (
        <DiagnosticsCard
          diagnostics={form.diagnostics}
          isOn={value.hasDiagnostics}
          onChange={(hasDiagnostics) => update({ hasDiagnostics })}
        />
      )}
    </Screen>
  );
}
