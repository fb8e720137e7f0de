import { runKillTest } from '../killTest';

it('keeps every acknowledged operation when a process is killed', async () => {
  await expect(runKillTest(6, 1)).resolves.toHaveLength(6);
});
