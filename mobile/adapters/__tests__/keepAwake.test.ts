import { phoneKeepAwake } from '../keepAwake';

const mockActiveTags = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: (tag) => mockActiveTags.delete(tag),
}));

it('releases each wake lock independently', () => {
  const releaseFirstLock = phoneKeepAwake.acquireWakeLock();
  phoneKeepAwake.acquireWakeLock();

  releaseFirstLock();

  expect(mockActiveTags.size).toBe(1);
});
