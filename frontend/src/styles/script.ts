import type { fonts } from './theme';

/**
 * Android takes one typeface per family name, so each text names its own.
 * The Gujarati font also has Latin letters, which covers mixed text.
 */
export function scriptOf(text: string): keyof typeof fonts {
  return /[\u0a80-\u0aff]/.test(text) ? 'gujarati' : 'latin';
}
