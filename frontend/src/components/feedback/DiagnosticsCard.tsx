import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { APP_VERSION } from '@/services/feedback/diagnostics';
import type { Diagnostics } from '@/types/reports';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DiagnosticsList } from './DiagnosticsList';

interface DiagnosticsCardProps {
  diagnostics: Diagnostics | undefined;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function DiagnosticsCard({
  diagnostics,
  isOn,
  onChange,
}: DiagnosticsCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isShown, setIsShown] = useState(false);
  return (
    <Card>
      <Touchable
        role="checkbox"
        aria-checked={isOn}
        onPress={() => onChange(!isOn)}
        style={{ justifyContent: 'center' }}
      >
        <Row gap="md">
          <Icon
            name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={28}
          />
          <Text bold>{t('feedback.diagnostics.include')}</Text>
        </Row>
      </Touchable>
      <Text variant="caption">{t('feedback.diagnostics.hint')}</Text>
      {diagnostics && (
        <Button
          variant="plain"
          icon={isShown ? 'chevron-up' : 'chevron-down'}
          label={t(`feedback.diagnostics.${isShown ? 'hide' : 'show'}`)}
          onPress={() => setIsShown(!isShown)}
        />
      )}
      {diagnostics && isShown && (
        <DiagnosticsList
          diagnostics={diagnostics}
          appVersion={APP_VERSION}
          language={language}
        />
      )}
    </Card>
  );
}
