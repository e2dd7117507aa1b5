import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '#rules/enums';
import { LANGUAGE_CHOICES } from '@/constants/languages';
import { colors } from '@/styles/theme';
import type { Diagnostics } from '@/types/reports';
import { DetailRow } from '../ui/DetailRow';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

const ABILITIES = [
  'camera',
  'location',
  'backgroundLocation',
  'notifications',
] as const;

interface DiagnosticsListProps {
  diagnostics: Diagnostics;
  appVersion: string;
  language: Language;
}

/** The sender and the desk read the same list. */
export function DiagnosticsList({
  diagnostics,
  appVersion,
  language,
}: DiagnosticsListProps): ReactElement {
  const { t } = useTranslation();
  const { screens, failedCalls, error } = diagnostics;
  const rows = {
    appVersion,
    device: diagnostics.device,
    os: diagnostics.os,
    language: LANGUAGE_CHOICES.find(({ value }) => value === language)?.label,
    screen: screens.at(-1) ?? '–',
    connection: t(diagnostics.online ? 'common.online' : 'common.offline'),
    outboxWaiting: diagnostics.outboxWaiting,
    outboxRefused: diagnostics.outboxRefused,
  };
  const lists = {
    error: error ? [error] : [],
    screens: screens.length > 0 ? [screens.join(' → ')] : [],
    failedCalls: failedCalls.map(({ route, status, requestId }) =>
      [route, status || t('feedback.diagnostics.noAnswer'), requestId]
        .filter(Boolean)
        .join(' · '),
    ),
  };
  const keysOf = Object.keys as <Of>(record: Of) => (keyof Of)[];

  return (
    <Stack gap="sm">
      {keysOf(rows).map((name) => (
        <DetailRow
          key={name}
          label={t(`feedback.diagnostics.${name}`)}
          value={rows[name]}
        />
      ))}
      {ABILITIES.map((name) => (
        <DetailRow
          key={name}
          label={t(`feedback.diagnostics.${name}`)}
          value={t(`feedback.permission.${diagnostics[name]}`)}
        />
      ))}
      {keysOf(lists)
        .filter((name) => lists[name].length > 0)
        .map((name) => (
          <Stack key={name} gap="xs">
            <Text color={colors.quiet}>
              {t(`feedback.diagnostics.${name}`)}
            </Text>
            <Text selectable variant="caption" color={colors.body}>
              {lists[name].join('\n')}
            </Text>
          </Stack>
        ))}
    </Stack>
  );
}
