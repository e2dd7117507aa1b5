import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPhone } from '#rules/phones';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useReport } from '@/hooks/useReports';
import { useSession } from '@/hooks/useSession';
import { Conversation } from '../../feedback/Conversation';
import { DiagnosticsList } from '../../feedback/DiagnosticsList';
import { SentScreenshot } from '../../feedback/SentScreenshot';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { OfficePage } from '../OfficePage';
import { DeskComposer } from './DeskComposer';
import { FactsCard } from './FactsCard';
import { HandlingCard } from './HandlingCard';

export function DeskReportPage({ id }: { id: string }): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const mayAct = useSession().user?.readOnly === false;
  const query = useReport(id);
  const { data } = query;

  return (
    <OfficePage
      title={data?.subject ?? t('shell.section.desk')}
      subtitle={
        data && `${data.reference} · ${app(`outbox.item.${data.kind}`)}`
      }
      onBack={() => router.navigate('/office/desk')}
    >
      <QueryView query={query}>
        {(report) => (
          <Row key={report.id} wrap gap="between" align="flex-start">
            <Stack gap="between" style={styles.thread}>
              {!report.sender.verified && (
                <Notice
                  kind="warning"
                  icon="phone-alert"
                  title={t('desk.unverified')}
                  message={t('desk.phoneBack', {
                    phone: formatPhone(report.sender.phone),
                  })}
                />
              )}
              <Conversation report={report} />
              {mayAct && <DeskComposer report={report} />}
              {report.screenshotKey && (
                <Card title={app('feedback.picture.title')}>
                  <SentScreenshot reportId={report.id} height={720} />
                </Card>
              )}
            </Stack>
            <Stack gap="between" style={styles.side}>
              <FactsCard report={report} />
              {mayAct && <HandlingCard report={report} />}
              {report.diagnostics && (
                <Card title={t('desk.diagnostics')}>
                  <DiagnosticsList
                    {...report}
                    diagnostics={report.diagnostics}
                  />
                </Card>
              )}
            </Stack>
          </Row>
        )}
      </QueryView>
    </OfficePage>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 3, flexShrink: 1, flexBasis: 440 },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
