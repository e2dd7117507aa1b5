import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, daysBetween } from '#rules/days';
import { FREQUENCIES } from '#rules/enums';
import { LIMITS } from '#rules/limits';
import { useFormat } from '@/hooks/useFormat';
import type { RequestForm } from '@/hooks/useRequestForm';
import { useToday } from '@/hooks/useToday';
import { movedTo } from '@/services/requestDraft';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { DayField } from './DayField';
import { FieldSpot } from './FormScreen';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const USUAL_LENGTHS = [1, 7, 15, 30];

export function ScheduleFields({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { value, problems, update } = form;
  const { startDate, endDate } = value;

  return (
    <Card title={t('requests.form.when')}>
      <ChipGroup
        label={t('requests.field.frequency')}
        options={FREQUENCIES.map((frequency) => ({
          value: frequency,
          label: t(`status.frequency.${frequency}`),
        }))}
        value={value.frequency}
        onChange={(frequency) => update({ frequency })}
      />
      {value.frequency === 'custom' && (
        <FieldSpot name="customDays">
          <ChipGroup
            multiple
            label={t('requests.field.weekdays')}
            options={WEEKDAYS.map((weekday) => ({
              value: weekday,
              label: format.weekday(weekday),
            }))}
            value={value.customDays}
            problem={problems.customDays}
            onChange={(customDays) => update({ customDays })}
          />
        </FieldSpot>
      )}
      <FieldSpot name="startDate">
        <DayField
          label={t('requests.field.startDate')}
          value={startDate}
          minDay={today}
          problem={problems.startDate}
          onChange={(day) => update(movedTo(value, day))}
        />
      </FieldSpot>
      <ChipGroup
        label={t('requests.form.length')}
        options={USUAL_LENGTHS.map((count) => ({
          value: count,
          label: t('requests.form.days', { count }),
        }))}
        value={daysBetween(startDate, endDate) + 1}
        onChange={(count) => update({ endDate: addDays(startDate, count - 1) })}
      />
      <FieldSpot name="endDate">
        <DayField
          label={t('requests.field.endDate')}
          value={endDate}
          minDay={startDate}
          maxDay={addDays(startDate, LIMITS.requestSpanDays)}
          problem={problems.endDate}
          onChange={(day) => update({ endDate: day })}
        />
      </FieldSpot>
    </Card>
  );
}
