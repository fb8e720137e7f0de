import { getRandomIndex } from '../random';

it('returns each index equally often over all byte values', () => {
  let nextByte = 0;
  const random = { getRandomBytes: () => Uint8Array.of(nextByte++) };
  const counts = new Array(10).fill(0);

  // 250 of every 256 byte values are accepted for an upperBound of 10.
  for (let drawIndex = 0; drawIndex < 500; drawIndex++) counts[getRandomIndex(random, 10)] += 1;

  expect(counts).toEqual(new Array(10).fill(50));
});
