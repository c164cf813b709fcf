/** A Monday, 10:00 on the islands. */
const START = Date.parse('2027-01-11T14:00:00Z');

/**
 * One clock for the server and the phones. It stands still unless `ticking`, which tests through
 * screens need; either way `advance` jumps it forward and runs what fell due, once.
 */
export function createMovableClock({ ticking }) {
  const realStart = Date.now();
  const repeating = new Set();
  const waiting = new Set();
  let jumped = 0;
  const now = () => START + jumped + (ticking ? Date.now() - realStart : 0);

  return {
    now: () => new Date(now()),

    every(interval, task) {
      const entry = { interval, task, due: now() + interval };
      const timer = ticking ? setInterval(task, interval) : undefined;
      repeating.add(entry);
      return () => {
        clearInterval(timer);
        repeating.delete(entry);
      };
    },

    /** The app's clock port, on a phone whose clock is `fastBy` milliseconds wrong. */
    onPhone: (fastBy = 0) => ({
      now: () => now() + fastBy,
      after(delay, task) {
        const stop = () => {
          clearTimeout(timer);
          return waiting.delete(entry);
        };
        const entry = { due: now() + delay, fire: () => stop() && task() };
        const timer = ticking ? setTimeout(entry.fire, delay) : undefined;
        waiting.add(entry);
        return () => void stop();
      },
    }),

    async advance(duration) {
      jumped += duration;
      for (const entry of [...waiting]) if (entry.due <= now()) entry.fire();
      for (const entry of [...repeating]) {
        if (entry.due > now()) continue;
        entry.due = now() + entry.interval;
        await entry.task();
      }
    },
  };
}
