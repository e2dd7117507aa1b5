import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/useSession';
import { addToReportDraft } from '@/services/feedback/draft';
import { errorReport } from '@/services/feedback/errorReport';
import { Welcome } from '../account/Welcome';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ReportForm } from './ReportForm';

interface CrashScreenProps {
  error: unknown;
  onRestart: () => void;
}

/** It shows the form itself: a route to the form would pass through what crashed. */
export function CrashScreen({
  error,
  onRestart,
}: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const [isReporting, setIsReporting] = useState(false);

  async function report(userId: string): Promise<void> {
    await addToReportDraft(userId, 'bug', {
      ...errorReport(error, t('feedback.crash.title')),
      subject: t('feedback.crash.title'),
      severity: 'blocking',
    });
    setIsReporting(true);
  }

  if (isReporting && user) return <ReportForm kind="bug" onClose={onRestart} />;
  return (
    <Welcome>
      <Card role="alert" title={t('feedback.crash.title')}>
        <Text>{t('feedback.crash.message')}</Text>
        {user && (
          <Button
            icon="bug-outline"
            label={t('feedback.reportThis')}
            onPress={() => void report(user.id)}
          />
        )}
        <Button
          variant={user ? 'secondary' : 'primary'}
          icon="refresh"
          label={t('feedback.crash.restart')}
          onPress={onRestart}
        />
      </Card>
    </Welcome>
  );
}
