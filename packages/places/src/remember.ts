const MOST_REMEMBERED = 300;

/**
 * Keeps recent answers of a pure function. Use it sparingly: what it keeps outlives the quick
 * collections, and piles up as garbage until a full one.
 */
export function remember<Answer>(compute: (key: string) => Answer): (key: string) => Answer {
  let answers = new Map<string, Answer>();
  return (key) => {
    if (!answers.has(key)) {
      if (answers.size === MOST_REMEMBERED) answers = new Map();
      answers.set(key, compute(key));
    }
    return answers.get(key)!;
  };
}
