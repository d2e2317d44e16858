import type { Clock } from './services';

export const systemClock: Clock = {
  getDate: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
