export interface Likeness {
  /** The label, property and address together. */
  identity: string;
  fobUid: string | null;
  hook: string | null;
}

/** What must agree besides the identity, surest first. Null takes no part in that round. */
const ROUNDS: ((key: Likeness) => string | null)[] = [
  ({ fobUid }) => fobUid,
  ({ hook }) => hook,
  () => '',
];

/**
 * The rows that are keys already. A key accounts for one row, so a second "Garage" is new, and so
 * is a row whose fob differs from the key's.
 */
export function findExistingRows<Row extends Likeness>(rows: Row[], keys: Likeness[]): Set<Row> {
  const existing = new Set<Row>();
  const unmatched = new Set(keys);
  for (const detailOf of ROUNDS) {
    const groupOf = (key: Likeness, hasFob: boolean) =>
      JSON.stringify([key.identity, detailOf(key), hasFob]);
    const groups = new Map<string, Likeness[]>();
    for (const key of unmatched) {
      const group = groupOf(key, key.fobUid !== null);
      if (!groups.get(group)?.push(key)) groups.set(group, [key]);
    }
    for (const row of rows) {
      if (existing.has(row) || detailOf(row) === null) continue;
      const mayHaveFob = row.fobUid === null || detailOf === ROUNDS[0];
      const key =
        groups.get(groupOf(row, false))?.pop() ??
        (mayHaveFob ? groups.get(groupOf(row, true))?.pop() : undefined);
      if (key && unmatched.delete(key)) existing.add(row);
    }
  }
  return existing;
}
