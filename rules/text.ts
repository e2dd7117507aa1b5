import type { FieldProblem } from './errors';

/** Lengths are in characters, so an emoji counts once. */
export function textProblem(
  text: string,
  { min = 1, max }: { min?: number; max: number },
): FieldProblem | undefined {
  const { length } = [...text.trim()];
  if (length < min) return length === 0 ? 'required' : 'too_short';
  return length > max ? 'too_long' : undefined;
}
