import { systemClock } from '../clock';

let timeMs = 0;

beforeEach(async () => {
  timeMs += 1_000;
  jest.spyOn(performance, 'now').mockImplementation(() => timeMs);
  await systemClock.yieldToEventLoop();
});

afterEach(() => jest.restoreAllMocks());

it.each([
  [7, 0],
  [8, 1],
])('after %i ms of work, lets %i pending timers fire', async (workMs, expectedCount) => {
  const callback = jest.fn();
  systemClock.startTimer(callback, 0);
  timeMs += workMs;

  await systemClock.yieldToEventLoop();

  expect(callback).toHaveBeenCalledTimes(expectedCount);
});
