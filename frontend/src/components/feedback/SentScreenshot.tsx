import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportScreenshot } from '@/hooks/useReportScreenshot';
import { QueryView } from '../ui/QueryView';
import { Picture } from './Picture';

interface SentScreenshotProps {
  reportId: string;
  height: number;
}

export function SentScreenshot({
  reportId,
  height,
}: SentScreenshotProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView hideOfflineTag query={useReportScreenshot(reportId)}>
      {(uri) => (
        <Picture
          uri={uri}
          label={t('feedback.picture.title')}
          height={height}
        />
      )}
    </QueryView>
  );
}
