import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '#rules/days';
import { DELIVERY_STATUSES, type DeliveryStatus } from '#rules/enums';
import { Swatch } from '@/components/charts/Legend';
import { Meter } from '@/components/charts/Meter';
import { ValueRow } from '@/components/charts/ValueRow';
import { Stack } from '@/components/ui/Layout';
import { useFormat } from '@/hooks/useFormat';
import { useOpenRows } from '@/hooks/useSelection';
import { STATUS_COLORS } from '../colors';

interface StatusSplitProps {
  day: Day;
  counts: Record<DeliveryStatus, number>;
}

/** One day's deliveries by status. */
export function StatusSplit({ day, counts }: StatusSplitProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openRows = useOpenRows();
  const statuses = DELIVERY_STATUSES.filter((status) => counts[status] > 0);
  return (
    <Stack style={{ gap: 0 }}>
      <Meter
        parts={statuses.map((status) => counts[status])}
        palette={statuses.map((status) => STATUS_COLORS[status])}
        height={22}
      />
      {statuses.map((status) => (
        <ValueRow
          key={status}
          leading={<Swatch color={STATUS_COLORS[status]} />}
          name={t(`status.name.${status}`)}
          value={format.number(counts[status])}
          onPress={() =>
            openRows({ from: day, to: day, figure: 'total', status })
          }
        />
      ))}
    </Stack>
  );
}
