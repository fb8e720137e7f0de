import { FakeClock } from '../../../test/fakes/fakeClock';
import { mapSlices } from '../slices';

const clock = new FakeClock();

it('passes each slice with its start index', async () => {
  const results = await mapSlices([...'abcde'], 2, { clock }, (slice, index) => [index, ...slice]);

  expect(results).toEqual([
    [0, 'a', 'b'],
    [2, 'c', 'd'],
    [4, 'e'],
  ]);
});

it('maps no slice after the signal is aborted', async () => {
  const controller = new AbortController();
  const mapSlice = jest.fn(() => controller.abort());

  await mapSlices([1, 2, 3], 1, { clock, signal: controller.signal }, mapSlice);

  expect(mapSlice).toHaveBeenCalledTimes(1);
});
