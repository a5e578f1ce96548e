const MOST_REMEMBERED = 300;

/** Keeps recent answers of a pure function, since the addresses of an import share most words. */
export function remember<Answer>(compute: (key: string) => Answer): (key: string) => Answer {
  const answers = new Map<string, Answer>();
  return (key) => {
    if (!answers.has(key)) {
      if (answers.size === MOST_REMEMBERED) answers.clear();
      answers.set(key, compute(key));
    }
    return answers.get(key)!;
  };
}
