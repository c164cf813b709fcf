import type { Clock } from '../ports';

export const systemClock: Clock = {
  now: () => new Date(),
  every(interval, task) {
    const timer = setInterval(() => void task(), interval);
    return () => clearInterval(timer);
  },
};
