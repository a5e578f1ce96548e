import { inPlainLetters } from '@latchway/shared/rules/plain-letters';

/** Case, accents, apostrophes and the colons of a UID don't matter. */
export const fold = (text: string): string =>
  inPlainLetters(
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’:]/g, '')
      .toLowerCase(),
  );

/** The items whose folded text has every word of the query. */
export function searchLocally<Item>(
  items: Item[],
  query: string,
  foldedTextOf: (item: Item) => string,
): Item[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return items.filter((item) => words.every((word) => foldedTextOf(item).includes(word)));
}
