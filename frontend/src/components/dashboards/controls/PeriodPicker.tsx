import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  financialYearOf,
  lastDays,
  MAX_PERIOD_YEARS,
  monthOf,
  monthStart,
  type Period,
  periodProblems,
} from '#rules/periods';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useToday } from '@/hooks/useToday';

const QUICK_DAYS = [7, 30, 90];
const OTHER = 0;
const KINDS = ['month', 'year', 'range'] as const;

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

const isSame = (one: Period, other: Period): boolean =>
  one.from === other.from && one.to === other.to;

function PeriodDialog({
  period,
  onChange,
  onClose,
}: PeriodPickerProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  const today = useToday();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('month');
  const [range, setRange] = useState({ from: period.from, to: period.to });
  const isTooLong = Boolean(periodProblems(range).to);

  const choices =
    kind === 'month'
      ? Array.from({ length: MAX_PERIOD_YEARS * 12 }, (_, back) =>
          monthOf(monthStart(today, -back)),
        )
      : Array.from({ length: MAX_PERIOD_YEARS }, (_, back) =>
          financialYearOf(monthStart(today, -back * 12)),
        );

  function choose(chosen: Period): void {
    onClose();
    onChange(chosen);
  }

  return (
    <Dialog visible title={t('analytics.period.title')} onClose={onClose}>
      <Segmented
        label={t('analytics.period.title')}
        options={KINDS.map((value) => ({
          value,
          label: t(`analytics.period.kind.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'range' ? (
        <>
          <Text variant="caption">{t('analytics.period.rangeHint')}</Text>
          <MonthCalendar
            range={{ start: range.from, end: range.to }}
            onRangeChange={({ start, end }) =>
              setRange({ from: start, to: end })
            }
          />
          <Text bold center aria-live="polite">
            {words.period(range)}
          </Text>
          {isTooLong && (
            <Notice
              kind="trouble"
              message={t('analytics.period.tooLong', {
                years: MAX_PERIOD_YEARS,
              })}
            />
          )}
        </>
      ) : (
        <Select
          label={t(`analytics.period.choose.${kind}`)}
          options={choices.map((choice) => ({
            value: choice.from,
            label: words.period(choice),
          }))}
          value={choices.find((choice) => isSame(choice, range))?.from}
          onChange={(day) =>
            setRange(kind === 'month' ? monthOf(day) : financialYearOf(day))
          }
        />
      )}
      <Row>
        <Button
          grow
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <Button
          grow
          label={t('analytics.period.apply')}
          disabled={isTooLong}
          onPress={() => choose(range)}
        />
      </Row>
    </Dialog>
  );
}

export function PeriodPicker(props: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const quick = QUICK_DAYS.find((days) =>
    isSame(lastDays(days, today), props.period),
  );
  return (
    <>
      <Segmented
        label={t('analytics.period.title')}
        options={[
          ...QUICK_DAYS.map((days) => ({
            value: days,
            label: t('analytics.period.days', { days }),
          })),
          { value: OTHER, label: t('analytics.period.other') },
        ]}
        value={quick ?? OTHER}
        onChange={(days) =>
          days === OTHER
            ? setIsOpen(true)
            : props.onChange(lastDays(days, today))
        }
      />
      {isOpen && <PeriodDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
