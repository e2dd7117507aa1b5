import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { toAsciiDigits } from '#rules/digits';
import { LIMITS } from '#rules/limits';
import { colors, fonts, radius, space, tints, typeScale } from '@/styles/theme';
import { Field, type FieldProps, fieldStyles } from './Field';

interface CodeInputProps extends FieldProps {
  value: string;
  onChange: (code: string) => void;
  onFilled?: (code: string) => void;
  autoFocus?: boolean;
}

export function CodeInput({
  value,
  onChange,
  onFilled,
  autoFocus = false,
  ...field
}: CodeInputProps): ReactElement {
  const boxes = useRef<OtpInputRef>(null);
  useEffect(() => boxes.current?.setValue(value), [value]);

  // The library's own filter drops Gujarati digits, so typing comes here first.
  function accept(typed: string): void {
    const code = toAsciiDigits(typed)
      .replace(/\D/g, '')
      .slice(0, LIMITS.codeLength);
    if (code === value) return;
    onChange(code);
    if (code.length === LIMITS.codeLength) onFilled?.(code);
  }

  return (
    <Field {...field}>
      {(control) => (
        <OtpInput
          ref={boxes}
          numberOfDigits={LIMITS.codeLength}
          autoFocus={autoFocus}
          focusColor={colors.action}
          hideStick
          textInputProps={{
            ...control,
            value,
            onChangeText: accept,
            maxLength: undefined,
          }}
          textProps={{ maxFontSizeMultiplier: 1.3 }}
          theme={{
            containerStyle: styles.boxes,
            pinCodeContainerStyle: StyleSheet.flatten([
              fieldStyles.box,
              styles.box,
              control['aria-invalid'] && styles.invalid,
            ]),
            focusedPinCodeContainerStyle: styles.focused,
            pinCodeTextStyle: styles.digit,
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: space.xs, maxWidth: 360 },
  box: { flex: 1, height: 56, borderRadius: radius.tile },
  invalid: { borderColor: tints.trouble.ink },
  focused: { borderWidth: 2 },
  digit: {
    fontFamily: fonts.latin.bold,
    fontSize: typeScale.title.size,
    color: colors.heading,
  },
});
