// eslint-disable-next-line no-control-regex -- they start with the escape character
const TERMINAL_CODES = /\u001b\[[\d;:?]*[a-zA-Z]/g;
/** Zero-width spaces, and marks that turn text round. Joiners stay: emoji and Persian need them. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Removes what pasted text brings with it unseen: terminal colours and invisible marks. */
export const withoutHiddenCodes = (text: string): string =>
  text.replace(TERMINAL_CODES, '').replace(INVISIBLE_MARKS, '');
