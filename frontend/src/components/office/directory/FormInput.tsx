import type { ReactElement } from 'react';
import type { FieldProblem } from '#rules/errors';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { ChipGroup } from '../../ui/ChipGroup';
import { TextField } from '../../ui/TextField';
import type { FormField, Picked, Value } from './fields';
import { RecordChooser } from './RecordChooser';

interface FormInputProps<Kept> {
  field: FormField<Kept>;
  value: Value | undefined;
  problem: FieldProblem | undefined;
  onChange: (value: Value) => void;
  onSubmit: () => void;
}

const KEYPADS = { text: 'text', phone: 'tel', number: 'decimal' } as const;

export function FormInput<Kept>({
  field,
  value,
  problem,
  onChange,
  onSubmit,
}: FormInputProps<Kept>): ReactElement {
  const { t } = useOfficeTranslation();
  const { name, optional, hint } = field;
  const frame = {
    label: t(`directory.field.${name}`),
    optional,
    hint,
    problem,
  };

  switch (field.type) {
    case 'record':
      return (
        <RecordChooser
          {...frame}
          source={field}
          value={value as Picked[]}
          onChange={onChange}
        />
      );
    case 'choice':
      return (
        <ChipGroup<string>
          {...frame}
          options={field.options}
          value={value as string}
          onChange={onChange}
        />
      );
    case 'flag':
      return (
        <ChipGroup
          {...frame}
          options={(['no', 'yes'] as const).map((answer) => ({
            value: answer,
            label: t(`directory.${answer}`),
          }))}
          value={value ? 'yes' : 'no'}
          onChange={(answer: string) => onChange(answer === 'yes')}
        />
      );
    default:
      return (
        <TextField
          {...frame}
          keypad={KEYPADS[field.type]}
          autoComplete="off"
          value={value as string}
          onChange={onChange}
          onSubmitEditing={onSubmit}
        />
      );
  }
}
