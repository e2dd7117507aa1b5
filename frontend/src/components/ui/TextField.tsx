import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { scriptOf } from '@/styles/script';
import { colors, fonts, space } from '@/styles/theme';
import { Field, type FieldProps, fieldStyles } from './Field';

interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'inputMode' | 'style'> {
  value: string;
  onChange: (value: string) => void;
  keypad?: TextInputProps['inputMode'];
}

export function TextField({
  label,
  optional,
  hint,
  problem,
  limits,
  error,
  onChange,
  keypad,
  ...input
}: TextFieldProps): ReactElement {
  const script = scriptOf(input.value || (input.placeholder ?? ''));
  return (
    <Field {...{ label, optional, hint, problem, limits, error }}>
      {(control) => (
        <TextInput
          {...input}
          {...control}
          inputMode={keypad}
          onChangeText={onChange}
          placeholderTextColor={colors.quiet}
          style={[
            fieldStyles.box,
            fieldStyles.text,
            { fontFamily: fonts[script].regular },
            input.multiline && styles.multiline,
            control['aria-invalid'] && fieldStyles.invalid,
          ]}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 112,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
