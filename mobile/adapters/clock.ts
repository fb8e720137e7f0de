import type { Clock } from '../../src/ports/clock';

/** React Native fires a timer no sooner than the next frame, so a yield per slice would idle. */
const YIELD_INTERVAL_MS = 8;

let lastYieldMs = -Infinity;

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  async yieldToEventLoop() {
    if (performance.now() - lastYieldMs < YIELD_INTERVAL_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldMs = performance.now();
  },
};
