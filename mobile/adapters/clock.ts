import type { Clock } from '../../src/ports/clock';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
