import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilePreview } from '@/hooks/useFilePreview';
import type { Screenshot } from '@/hooks/useScreenshot';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Picture } from './Picture';
import { PictureEditor } from './PictureEditor';
import { SendError } from './SendError';

interface ScreenshotCardProps {
  file: string | undefined;
  screenshot: Screenshot;
}

export function ScreenshotCard({
  file,
  screenshot,
}: ScreenshotCardProps): ReactElement {
  const { t } = useTranslation();
  const { lastScreen, isBusy, replace } = screenshot;
  const uri = useFilePreview(file);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card title={t('common.optional', { label: t('feedback.picture.title') })}>
      {uri && (
        <>
          <Picture uri={uri} label={t('feedback.picture.title')} height={260} />
          <Button
            variant="secondary"
            icon="draw"
            label={t('feedback.picture.edit')}
            disabled={isBusy}
            onPress={() => setIsEditing(true)}
          />
        </>
      )}
      {!file && lastScreen && (
        <Button
          variant="secondary"
          icon="cellphone-screenshot"
          label={t('feedback.picture.lastScreen')}
          disabled={isBusy}
          onPress={() => void replace((tools) => tools.lightCopyOf(lastScreen))}
        />
      )}
      <Row wrap>
        <Button
          grow
          variant={file ? 'plain' : 'secondary'}
          icon="image-outline"
          label={t(`feedback.picture.${file ? 'replace' : 'gallery'}`)}
          busy={isBusy}
          onPress={() => void replace((tools) => tools.pickFromGallery())}
        />
        {file && (
          <Button
            grow
            variant="plain"
            icon="delete-outline"
            label={t('feedback.picture.remove')}
            disabled={isBusy}
            onPress={screenshot.remove}
          />
        )}
      </Row>
      {!isEditing && <SendError error={screenshot.error} />}
      {isEditing && uri && (
        <PictureEditor
          uri={uri}
          screenshot={screenshot}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
