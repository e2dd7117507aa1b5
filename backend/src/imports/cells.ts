// From what a clerk typed, or a spreadsheet made of it, to the API's values.
import { parseNumber, toAsciiDigits } from '#rules/digits';
import { normalizePhone } from '#rules/phones';
import { CellError } from './problems';

/** A CSV holds only text. */
export type Cell = string | number | boolean | Date | null | undefined;

// Joiners stay: they are part of how Gujarati is spelled.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

export function tidy(cell: Cell): string {
  return String(cell ?? '')
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Equal for names that differ only in case, spacing, a closing full stop or the script of their digits. */
export function nameKey(name: Cell): string {
  return toAsciiDigits(tidy(name).normalize('NFKC'))
    .toLowerCase()
    .replace(/[.,]$/, '');
}

/** As `nameKey`, without spaces and punctuation. */
export function wordKey(word: Cell): string {
  return nameKey(word).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

const FORMULA_ERROR = /^#(#+|N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!)$/;

export function text(cell: Cell): string {
  if (cell instanceof Date) throw new CellError('became_date');
  // ="007" and '007 are the ways to make a spreadsheet keep digits as text.
  const typed = tidy(cell).replace(/^="(.*)"$|^'(?=[\d+=@-])/, '$1');
  if (FORMULA_ERROR.test(typed) || /\p{Cc}/u.test(typed))
    throw new CellError('invalid');
  if (/\?\?|\ufffd/.test(typed)) throw new CellError('lost_letters');
  return typed;
}

/** A code or number that may have passed through a numeric cell. */
export function code(cell: Cell): string {
  const typed = toAsciiDigits(text(cell));
  const [, first, rest = '', power] =
    /^(\d)(?:[.,](\d+))?E\+(\d+)$/i.exec(typed) ?? [];
  if (!first) return typed;
  if (rest.length !== Number(power)) throw new CellError('lost_digits');
  return first + rest;
}

export function phone(cell: Cell): string {
  const typed = code(cell).replace(/[.,]0{1,2}$/, '');
  const normal = normalizePhone(typed.replaceAll(',', ''));
  if (!normal) throw new CellError('invalid_phone');
  return normal;
}

function numberIn(typed: string): number {
  const value = parseNumber(typed.replace('\u2212', '-'));
  if (value === null) throw new CellError('not_a_number');
  return value;
}

/** A count or a weight. A comma before three digits marks thousands, as in India. */
export function amount(cell: Cell): number {
  if (typeof cell === 'number') return cell;
  const typed = code(cell).replace(/(?<=\d) (?=\d{3}\b)/g, '');
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(typed))
    throw new CellError('unclear_number');
  return numberIn(typed.replace(/^(\d+),(\d{1,2})$/, '$1.$2'));
}

/** Degrees never reach a thousand, so a comma in them is decimal. */
export function degrees(cell: Cell): number {
  if (typeof cell === 'number') return cell;
  return numberIn(
    text(cell)
      .replace(/^\+| ?°? ?[NE]?$/gi, '')
      .replace(',', '.'),
  );
}

/** Reads one of the values, by its own name or any of its other words. */
export function choice<Value extends string>(
  words: Record<Value, string>,
): (cell: Cell) => Value {
  const values = new Map(
    (Object.keys(words) as Value[]).flatMap((value) =>
      [value, ...words[value].split(',')].map(
        (word) => [wordKey(word), value] as const,
      ),
    ),
  );
  return (cell) => {
    const value = values.get(wordKey(text(cell)));
    if (!value) throw new CellError('unknown_choice');
    return value;
  };
}

const yesOrNo = choice({
  yes: 'y, true, 1, active, હા, ચાલુ',
  no: 'n, false, 0, inactive, ના, બંધ',
});

export function flag(cell: Cell): boolean {
  return yesOrNo(cell) === 'yes';
}
