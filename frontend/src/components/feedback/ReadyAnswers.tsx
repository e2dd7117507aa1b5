import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '@/types/reports';
import { Chip } from '../ui/Chip';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

const ANSWERS = {
  bug: ['looking', 'more', 'update', 'fixed'],
  enquiry: ['looking', 'more', 'calling', 'coming', 'changed'],
} as const;

interface ReadyAnswersProps {
  report: Report;
  /** What has been written so far, to which the answer is added. */
  written: string;
  onChange: (message: string) => void;
}

/** Named in the reader's language, and written in the sender's. */
export function ReadyAnswers({
  report: { kind, language },
  written,
  onChange,
}: ReadyAnswersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="caption">{t(`feedback.readyIn.${language}`)}</Text>
      <Row wrap>
        {ANSWERS[kind].map((name) => (
          <Chip
            key={name}
            label={t(`feedback.ready.${name}.name`)}
            onPress={() =>
              onChange(
                `${written} ${t(`feedback.ready.${name}.text`, { lng: language })}`.trim(),
              )
            }
          />
        ))}
      </Row>
    </Stack>
  );
}
