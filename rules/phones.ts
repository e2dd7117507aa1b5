import { toAsciiDigits } from './digits';

/** An Indian mobile number as +91XXXXXXXXXX, or null if it is not one. */
export function normalizePhone(typed: string): string | null {
  // A number pasted from a contact card carries invisible direction marks.
  const compact = toAsciiDigits(typed).replace(
    /[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g,
    '',
  );
  const match = /^(?:(?:\+|00?)?91)?0?([6-9]\d{9})$/.exec(compact);
  return match ? `+91${match[1]}` : null;
}

/** "+91 98765 43210" */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\+91)(\d{5})/, '$1 $2 ');
}
