import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { IconName } from './Icon';
import { Row } from './Layout';

interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

type ChipGroupProps<Value> = FieldProps & {
  options: readonly Choice<Value>[];
  /** For filters: only screen readers get the label. */
  hideLabel?: boolean;
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
} & (
    | {
        multiple?: false;
        value: Value | undefined;
        onChange: (value: Value) => void;
      }
    | {
        multiple: true;
        value: readonly Value[];
        onChange: (values: Value[]) => void;
      }
  );

export function ChipGroup<Value extends string | number>(
  props: ChipGroupProps<Value>,
): ReactElement {
  const isChosen = (value: Value): boolean =>
    props.multiple ? props.value.includes(value) : props.value === value;

  function press(pressed: Value): void {
    if (!props.multiple) return props.onChange(pressed);
    props.onChange(
      props.options
        .map(({ value }) => value)
        .filter((value) => isChosen(value) !== (value === pressed)),
    );
  }

  const row = (
    <Row
      wrap={!props.scroll}
      role={props.multiple ? 'group' : 'radiogroup'}
      aria-label={props.label}
    >
      {props.options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          role={props.multiple ? 'checkbox' : 'radio'}
          selected={isChosen(value)}
          onPress={() => press(value)}
        />
      ))}
    </Row>
  );
  const chips = props.scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      {row}
    </ScrollView>
  ) : (
    row
  );
  return props.hideLabel ? chips : <Field {...props}>{() => chips}</Field>;
}
