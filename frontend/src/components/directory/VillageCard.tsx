import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/styles/theme';
import type { Shed, Village } from '@/types/directory';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

interface VillageCardProps {
  village: Village;
  /** Those that serve it. */
  sheds: Shed[];
}

export function VillageCard({
  village,
  sheds,
}: VillageCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <SectionTitle
        title={format.name(village)}
        trailing={<Text variant="caption">{village.district}</Text>}
      />
      {sheds.map((shed) => (
        <ListRow
          key={shed.id}
          icon="cow"
          title={format.name(shed)}
          subtitle={
            shed.active
              ? t('directory.shedSummary', {
                  code: shed.code,
                  cattle: shed.cattleCount,
                })
              : t('directory.closed')
          }
          onPress={() => router.push(`/sheds/${shed.id}`)}
        />
      ))}
      {sheds.length === 0 && (
        <Text color={colors.quiet}>{t('directory.noShedsInVillage')}</Text>
      )}
    </Card>
  );
}
