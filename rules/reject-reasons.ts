import type { Language } from './enums';

/** A rejection stores its reason as text, so never reword one: add another. */
const COMMON_REASONS: Record<Language, string>[] = [
  { en: 'Stock exhausted', gu: 'સ્ટોક ખલાસ છે' },
  { en: 'Quantity is too high', gu: 'જથ્થો વધુ પડતો છે' },
  { en: 'Already requested', gu: 'પહેલેથી માગેલું છે' },
  { en: 'No vendor for these dates', gu: 'આ તારીખે વિક્રેતા નથી' },
  { en: 'The dates have passed', gu: 'તારીખો વીતી ગઈ છે' },
];

export function commonReasons(language: Language): string[] {
  return COMMON_REASONS.map((reason) => reason[language]);
}

/** A common reason in the reader's language, whichever it was given in. Any other as typed. */
export function wordReason(text: string, language: Language): string {
  const common = COMMON_REASONS.find(
    ({ en, gu }) => text === en || text === gu,
  );
  return common?.[language] ?? text;
}
