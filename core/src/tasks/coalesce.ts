/**
 * Lets a task run only once at a time. Each call is answered by a run that starts after it, and all
 * the calls made during one run share the next.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let latest: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | undefined;
  return () => {
    waiting ??= latest.then(() => {
      waiting = undefined;
      return task();
    });
    latest = waiting.catch(() => undefined);
    return waiting;
  };
}
