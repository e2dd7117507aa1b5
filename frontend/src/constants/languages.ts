import type { Language } from '#rules/enums';

/** Each in its own script, so that its readers find it from the other. */
export const LANGUAGE_CHOICES: { value: Language; label: string }[] = [
  { value: 'gu', label: 'ગુજરાતી' },
  { value: 'en', label: 'English' },
];
