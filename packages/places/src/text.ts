import { inPlainLetters } from '@latchway/shared/rules/plain-letters';

/** Lower case, with no accents, apostrophes, full-width forms or typographic dashes. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (/^[ -&(-_a-~]*$/.test(lower)) return lower;
  const bare = lower
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'’‘`ʻʼ]/gu, '')
    .normalize('NFC')
    .toLowerCase();
  return inPlainLetters(bare).replace(/[\p{Pd}−]/gu, '-');
}

const UNSPACED = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}`;

/** A number, a word, or one character of a script that is written without spaces. */
const TOKEN = new RegExp(String.raw`\d+|(?=\p{L})[${UNSPACED}]|(?:(?![${UNSPACED}])\p{L})+`, 'gu');
export const UNSPACED_SCRIPT = new RegExp(`[${UNSPACED}]`, 'u');

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sint', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

export const shortForm = (word: string): string => SHORT_FORMS.get(word) ?? word;

const tokenIn = (folded: string): RegExp => (/^[ -~]*$/.test(folded) ? /\d+|[a-z]+/g : TOKEN);

/** As `matchAll`, which copies its global pattern on each call, at more cost than the matching. */
export function matchesOf(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

export const tokensOf = (folded: string): RegExpExecArray[] => matchesOf(tokenIn(folded), folded);

export function wordsOf(text: string): string[] {
  const folded = fold(text);
  return folded.match(tokenIn(folded)) ?? [];
}

/** What every spelling of a name has in common: “St. Gallen” and “sankt-gallen” share one key. */
export const nameKey = (name: string): string => wordsOf(name).map(shortForm).join('');

/** Whether one letter added, dropped, changed or swapped turns `a` into `b`. */
export function isOneSlipFrom(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1 || a === b) return false;
  let at = 0;
  while (a[at] === b[at]) at += 1;
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return (
    a.slice(at + 1) === b.slice(at + 1) ||
    a.slice(at + 1) === b.slice(at) ||
    a.slice(at) === b.slice(at + 1) ||
    (swapped && a.slice(at + 2) === b.slice(at + 2))
  );
}
