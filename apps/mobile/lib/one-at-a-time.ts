/**
 * Wraps work that must not overlap itself. Calls made during a run share the one run after it, so
 * each caller is sure of a run that began after it asked. `work` must not reject.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= last =
      last.then(() => {
        next = null;
        return work();
      }));
}
