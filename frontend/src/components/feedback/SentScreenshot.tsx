import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { screenshotPath } from '@/services/api/photos';
import { ServerPhoto } from '../review/ServerPhoto';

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
    <View style={{ height }}>
      <ServerPhoto
        whole
        path={screenshotPath(reportId)}
        label={t('feedback.picture.title')}
      />
    </View>
  );
}
