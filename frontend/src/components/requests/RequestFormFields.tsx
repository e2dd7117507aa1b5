import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits';
import { orderedQuantityProblem } from '#rules/quantities';
import { deliveryDates } from '#rules/schedule';
import { useFormat } from '@/hooks/useFormat';
import type { RequestForm } from '@/hooks/useRequestForm';
import { useRequestWords } from '@/hooks/useRequestWords';
import { toFields } from '@/services/requestDraft';
import { colors } from '@/styles/theme';
import { Card } from '../ui/Card';
import { FodderTag } from '../ui/FodderTag';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { DeliveryDates } from './DeliveryDates';
import { FodderFields } from './FodderFields';
import { FieldSpot } from './FormScreen';
import { RequestWarnings } from './RequestWarnings';
import { ScheduleFields } from './ScheduleFields';

interface RequestFormFieldsProps {
  form: RequestForm;
  editedId?: string;
  /** A request on its way would seem to overlap itself. */
  hideWarnings?: boolean;
}

export function RequestFormFields({
  form,
  editedId,
  hideWarnings,
}: RequestFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRequestWords();
  const { value, fodder } = form;
  const fields = toFields(value);
  const dates = deliveryDates(fields);
  const hasTotal =
    dates.length > 0 && !orderedQuantityProblem(fields.quantity, fields.unit);
  const mark = { label: t('requests.form.deliveryDay') };

  return (
    <>
      <FodderFields form={form} />
      <ScheduleFields form={form} />
      <Card title={t('requests.form.check')}>
        {dates.length > 0 ? (
          <>
            <MonthCalendar
              key={dates[0]}
              initialDay={dates[0]}
              minDay={value.startDate}
              maxDay={value.endDate}
              marks={Object.fromEntries(dates.map((day) => [day, mark]))}
            />
            <DeliveryDates dates={dates} />
          </>
        ) : (
          <Text color={colors.quiet}>{t('requests.form.noPreview')}</Text>
        )}
        {fodder && (
          <FodderTag category={fodder.category} name={format.name(fodder)} />
        )}
        {hasTotal && <Text variant="section">{words.total(fields)}</Text>}
        <FieldSpot name="note">
          <TextField
            multiline
            optional
            label={t('requests.field.note')}
            value={value.note}
            problem={form.problems.note}
            limits={{ too_long: LIMITS.noteLength }}
            onChange={(note) => form.update({ note })}
          />
        </FieldSpot>
      </Card>
      {!hideWarnings && <RequestWarnings fields={fields} editedId={editedId} />}
    </>
  );
}
