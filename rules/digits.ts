const GUJARATI_ZERO = '૦'.charCodeAt(0);

export function toAsciiDigits(text: string): string {
  return text.replace(/[૦-૯]/g, (digit) =>
    String(digit.charCodeAt(0) - GUJARATI_ZERO),
  );
}

const PLAIN = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;

/**
 * A number as people type it, or null. A comma counts only as a thousands
 * mark: "1,5" is refused, because it may mean 1.5 or 15.
 */
export function parseNumber(typed: string): number | null {
  const text = toAsciiDigits(typed).trim();
  return PLAIN.test(text) || GROUPED.test(text)
    ? Number(text.replace(/,/g, ''))
    : null;
}
