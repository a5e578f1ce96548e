/** Letters that Unicode does not decompose into a base letter and an accent. */
export const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Spells lower-case text as people type it on a keyboard without those letters. */
export const inPlainLetters = (text: string): string =>
  text.replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]!);
