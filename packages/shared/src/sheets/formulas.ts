/** Apostrophes already there count as part of the opening, so that guarding can be undone exactly. */
const FORMULA_OPENING = /^'*[\s]*[=+\-@＝＋－＠]/;
const TEXT_FORMULA = /^="([^"]*)"$/;

/** A leading apostrophe makes a spreadsheet show a CSV cell instead of running it. */
export const guardFormula = (text: string): string =>
  FORMULA_OPENING.test(text) ? `'${text}` : text;

/** Undoes `guardFormula`, and unwraps `="007"`, which other systems write to keep leading zeros. */
export function unguardFormula(text: string): string {
  if (text.startsWith("'") && FORMULA_OPENING.test(text)) return text.slice(1);
  return TEXT_FORMULA.exec(text)?.[1] ?? text;
}
