import { type ReactElement, type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FieldProblem } from '#rules/errors';
import { colors, radius, sizes, space, tints } from '@/styles/theme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

type LimitProblem = 'too_short' | 'too_long' | 'too_small' | 'too_large';

export interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  problem?: FieldProblem;
  /** Lets a problem name its limit: `{ too_short: 5 }`. */
  limits?: Partial<Record<LimitProblem, number>>;
  /** A message of the screen's own, shown in place of the problem's. */
  error?: string;
}

/** What ties a control to its label and message. The web reads the aria props. */
interface ControlProps {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
  accessibilityHint?: string;
}

interface FieldFrameProps extends FieldProps {
  children: (control: ControlProps) => ReactNode;
}

/** A label above a control, with its hint or its problem below. */
export function Field({
  label,
  optional,
  hint,
  problem,
  limits,
  error,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const noteId = useId();

  function wording(found: FieldProblem): string {
    const limit = limits?.[found as LimitProblem];
    return limit === undefined
      ? t(`errors.field.${found}`)
      : t(`errors.limit.${found as LimitProblem}`, { limit });
  }
  const message = error ?? (problem && wording(problem));
  const note = message ?? hint;

  return (
    <Stack gap="xs">
      <Text bold>{optional ? t('common.optional', { label }) : label}</Text>
      {children({
        'aria-label': label,
        'aria-invalid': Boolean(message),
        'aria-describedby': note ? noteId : undefined,
        accessibilityHint: note,
      })}
      {message ? (
        <Row gap="xs" role="alert" aria-live="polite">
          <Icon name="alert-circle" size={18} color={tints.trouble.ink} />
          <Text id={noteId} variant="caption" bold color={tints.trouble.ink}>
            {message}
          </Text>
        </Row>
      ) : hint ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  invalid: { borderWidth: 2, borderColor: tints.trouble.ink },
  // Under 16, Safari zooms the page when a field takes focus.
  text: { paddingHorizontal: space.between, fontSize: 16, color: colors.body },
});
