import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FODDER_CATEGORIES, UNITS } from '#rules/enums';
import { LIMITS } from '#rules/limits';
import { useFormat } from '@/hooks/useFormat';
import type { RequestForm } from '@/hooks/useRequestForm';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { Select } from '../ui/Select';
import { TextField } from '../ui/TextField';
import { FieldSpot } from './FormScreen';

export function FodderFields({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, problems, update, fodderTypes } = form;

  function chooseFodder(fodderTypeId: string): void {
    const chosen = fodderTypes.data?.find(({ id }) => id === fodderTypeId);
    // Under a typed quantity, another unit would change the amount unnoticed.
    const unit = chosen && !value.quantity ? chosen.defaultUnit : value.unit;
    update({ fodderTypeId, unit });
  }

  return (
    <Card title={t('requests.form.what')}>
      <FieldSpot name="fodderTypeId">
        <QueryView query={fodderTypes} hideOfflineTag>
          {(types) => (
            <Select
              label={t('requests.field.fodder')}
              options={FODDER_CATEGORIES.flatMap((category) =>
                types
                  .filter((type) => type.category === category)
                  .map((type) => ({
                    value: type.id,
                    label: format.name(type),
                    group: t(`status.category.${category}`),
                  })),
              )}
              value={value.fodderTypeId}
              problem={problems.fodderTypeId}
              onChange={chooseFodder}
            />
          )}
        </QueryView>
      </FieldSpot>
      <FieldSpot name="quantity">
        <TextField
          label={t('requests.field.quantity')}
          keypad="decimal"
          value={value.quantity}
          problem={problems.quantity}
          limits={{ too_large: LIMITS.quantity }}
          onChange={(quantity) => update({ quantity })}
        />
      </FieldSpot>
      <Select
        label={t('requests.field.unit')}
        options={UNITS.map((unit) => ({
          value: unit,
          label: format.unit(unit),
        }))}
        value={value.unit}
        onChange={(unit) => update({ unit })}
      />
    </Card>
  );
}
