import { unstable_NormalPriority, unstable_scheduleCallback } from 'scheduler';

import { systemClock } from '../clock';

let timeMs = 0;

beforeEach(async () => {
  timeMs += 1_000;
  jest.spyOn(performance, 'now').mockImplementation(() => timeMs);
  await systemClock.yieldToEventLoop();
});

afterEach(() => jest.restoreAllMocks());

it.each([
  [4, 0],
  [5, 1],
])('after %i ms of work, lets %i pending renders run', async (workMs, expectedCount) => {
  const renderScreen = jest.fn();
  unstable_scheduleCallback(unstable_NormalPriority, renderScreen);
  timeMs += workMs;

  await systemClock.yieldToEventLoop();

  expect(renderScreen).toHaveBeenCalledTimes(expectedCount);
});
