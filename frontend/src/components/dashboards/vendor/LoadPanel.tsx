import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter } from '@/components/charts/Meter';
import { ValueRow } from '@/components/charts/ValueRow';
import { FODDER_ICONS } from '@/components/ui/FodderTag';
import { Icon } from '@/components/ui/Icon';
import { Divider, Stack } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useFormat } from '@/hooks/useFormat';
import { useOpenRows } from '@/hooks/useSelection';
import { useToday } from '@/hooks/useToday';
import { fodderTints, space, tints } from '@/styles/theme';
import type { Schema } from '@/types/api';
import { Panel } from '../parts/Panel';

interface DayLoadProps {
  load: Schema<'DayFodderLoadDto'>;
  capacityKg: number | undefined;
}

/** Bundles have no known weight, so a load that has some is never said to fit. */
function Trips({ load, capacityKg }: DayLoadProps): ReactElement | null {
  const { t } = useTranslation();
  if (capacityKg === undefined || load.kg === 0) return null;
  const count = Math.ceil(load.kg / capacityKg);
  const fits = count === 1 && load.bundles === 0;
  return (
    <Stack style={{ paddingVertical: space.xs }}>
      <Tag
        icon={fits ? 'check' : 'alert-outline'}
        tint={fits ? tints.done : tints.waiting}
        label={t(
          `analytics.vendor.${load.bundles > 0 ? 'tripsAndBundles' : 'trips'}`,
          { count },
        )}
      />
    </Stack>
  );
}

function DayLoad({ load, capacityKg }: DayLoadProps): ReactElement {
  const format = useFormat();
  const words = useFigureWords();
  const openRows = useOpenRows();
  const drill = { from: load.day, to: load.day, figure: 'load' } as const;
  return (
    <Stack style={{ gap: 0 }}>
      <ValueRow
        strong
        name={format.nearDay(load.day, useToday())}
        value={words.amounts(load)}
        onPress={() => openRows(drill)}
      >
        <Meter
          parts={load.fodder.map(({ kg }) => kg)}
          palette={load.fodder.map(
            ({ category = 'dry' }) => fodderTints[category].solid,
          )}
          max={Math.max(load.kg, capacityKg ?? 0)}
          mark={capacityKg}
          height={18}
        />
      </ValueRow>
      <Trips load={load} capacityKg={capacityKg} />
      {load.fodder.map(({ category = 'dry', ...fodder }) => (
        <ValueRow
          key={fodder.id}
          leading={
            <Icon
              name={FODDER_ICONS[category]}
              color={fodderTints[category].solid}
            />
          }
          name={format.name(fodder)}
          value={words.amounts(fodder)}
          onPress={() => openRows({ ...drill, fodderTypeId: fodder.id })}
        />
      ))}
    </Stack>
  );
}

export function LoadPanel({
  vendor: { todayLoad, tomorrowLoad, vehicle },
}: {
  vendor: Schema<'VendorDashboardDto'>;
}): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  return (
    <Panel
      title={t('analytics.vendor.load')}
      subtitle={
        vehicle
          ? t('analytics.vendor.capacity', {
              vehicle: vehicle.regNumber,
              capacity: words.amount(vehicle.capacityKg, 'kg'),
            })
          : t('analytics.vendor.noVehicle')
      }
      explanation={t('analytics.explanation.capacity')}
    >
      <DayLoad load={todayLoad} capacityKg={vehicle?.capacityKg} />
      <Divider />
      <DayLoad load={tomorrowLoad} capacityKg={vehicle?.capacityKg} />
    </Panel>
  );
}
