import type { ReactElement } from 'react';
import { Swatch } from '@/components/charts/Legend';
import { Meter } from '@/components/charts/Meter';
import { ValueRow } from '@/components/charts/ValueRow';
import { STATUS_COLORS } from '@/components/dashboards/colors';
import type { SummaryPanelProps } from '@/components/dashboards/panels/ReceivedPanel';
import { Explanation, Panel } from '@/components/dashboards/parts/Panel';
import { Divider, Stack } from '@/components/ui/Layout';
import { amountsOf, mainMeasure, useFigureWords } from '@/hooks/useFigureWords';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useOpenRows } from '@/hooks/useSelection';
import { space, tints } from '@/styles/theme';
import type { QuantityFigure } from '#rules/figures';

const RECEIVED = [
  ['verified', STATUS_COLORS.verified],
  ['awaiting', STATUS_COLORS.delivered],
  ['flagged', STATUS_COLORS.flagged],
] as const;
const NOT_RECEIVED = [
  ['shortfall', tints.trouble.line],
  ['cancelled', STATUS_COLORS.cancelled],
  ['open', STATUS_COLORS.scheduled],
] as const;
const PARTS = [...RECEIVED, ...NOT_RECEIVED];

/** Where everything that was ordered went. Its quantities are exact, so that they add up. */
export function ReconciliationPanel({
  selection,
  summary,
}: SummaryPanelProps): ReactElement {
  const { t } = useOfficeTranslation();
  const words = useFigureWords();
  const openRows = useOpenRows();
  const quantities = summary[mainMeasure(amountsOf(summary, 'ordered'))];

  const row = (figure: QuantityFigure, color?: string): ReactElement => (
    <ValueRow
      key={figure}
      strong={!color}
      leading={color && <Swatch color={color} />}
      name={words.name(figure)}
      value={words.amounts(amountsOf(summary, figure), true)}
      onPress={() => openRows({ ...selection, figure })}
    >
      <Explanation text={words.explanation(figure)} />
    </ValueRow>
  );

  return (
    <Panel
      title={words.name('reconciliation')}
      subtitle={t('programme.reconciliation')}
    >
      <Meter
        parts={PARTS.map(([figure]) => Math.max(0, quantities[figure]))}
        palette={PARTS.map(([, color]) => color)}
        height={26}
      />
      <Stack style={{ gap: 0 }}>
        {row('received')}
        <Stack style={{ gap: 0, paddingLeft: space.page }}>
          {RECEIVED.map(([figure, color]) => row(figure, color))}
        </Stack>
        <Divider />
        {NOT_RECEIVED.map(([figure, color]) => row(figure, color))}
        <Divider />
        {row('ordered')}
      </Stack>
    </Panel>
  );
}
