import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../../src/ports/keepAwake';

let wakeLockCount = 0;

export const phoneKeepAwake: KeepAwake = {
  acquireWakeLock() {
    wakeLockCount += 1;
    const tag = `latchbook-${wakeLockCount}`;
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
