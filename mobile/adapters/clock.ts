import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

import type { Clock } from '../../src/ports/clock';

/** As long as one of React's own time slices. */
const YIELD_INTERVAL_MS = 5;

let lastYieldMs = -Infinity;

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  async yieldToEventLoop() {
    if (performance.now() - lastYieldMs < YIELD_INTERVAL_MS) return;
    // React's scheduler resumes as soon as input and rendering are done. A timer would idle until
    // the next frame on a phone, and for 4 ms in a browser.
    await new Promise<void>((resolve) => {
      unstable_scheduleCallback(unstable_LowPriority, () => resolve());
    });
    lastYieldMs = performance.now();
  },
};
