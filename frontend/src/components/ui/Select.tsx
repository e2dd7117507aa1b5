import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { scriptOf } from '@/styles/script';
import { colors, fonts, radius, sizes, space } from '@/styles/theme';
import { Field, type FieldProps, fieldStyles } from './Field';

interface SelectOption<Value> {
  value: Value;
  label: string;
  group?: string;
}

interface SelectProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const prompt = placeholder ?? t('common.choose');
  const hasChoice = options.some((option) => option.value === value);
  const labels = options.map((option) => option.label).join('');
  const font = { fontFamily: fonts[scriptOf(prompt + labels)].regular };

  function itemsOf(group: string | undefined): ReactElement[] {
    const items = options
      .filter((option) => option.group === group)
      .map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
          color={colors.body}
        />
      ));
    if (!group) return items;
    if (Platform.OS === 'web')
      return [
        <optgroup key={group} label={group}>
          {items}
        </optgroup>,
      ];
    // The phone's pickers have no groups, so a row that can't be chosen heads each.
    return [
      <Picker.Item
        key={group}
        value={`group:${group}`}
        label={`— ${group} —`}
        enabled={false}
        color={colors.quiet}
      />,
      ...items,
    ];
  }

  function choose(chosen: string): void {
    const option = options.find((candidate) => candidate.value === chosen);
    if (option) onChange(option.value);
  }

  return (
    <Field {...field}>
      {(control) => (
        <View
          style={[
            fieldStyles.box,
            styles.box,
            control['aria-invalid'] && fieldStyles.invalid,
          ]}
        >
          <Picker<string>
            {...control}
            accessibilityLabel={field.label}
            prompt={field.label}
            selectedValue={hasChoice ? value : ''}
            onValueChange={choose}
            dropdownIconColor={colors.action}
            style={
              Platform.OS === 'web' && [fieldStyles.text, styles.web, font]
            }
            itemStyle={[styles.wheel, font]}
          >
            {!hasChoice && (
              <Picker.Item value="" label={prompt} color={colors.quiet} />
            )}
            {[...new Set(options.map((option) => option.group))].flatMap(
              itemsOf,
            )}
          </Picker>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', paddingRight: space.sm },
  web: {
    width: '100%',
    minHeight: sizes.control - 2,
    borderWidth: 0,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  wheel: { height: 132, fontSize: 16 },
});
