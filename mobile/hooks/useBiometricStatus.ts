import { useEffect, useState } from 'react';

import { useAdapters } from '../state/services';
import { useDeviceSettings } from './useDeviceSettings';

export function useBiometricStatus(): { isAvailable: boolean; isEnabled: boolean } {
  const { biometrics } = useAdapters();
  const { wrappedKeyByBiometrics } = useDeviceSettings();
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => void biometrics?.isAvailable().then(setIsAvailable), [biometrics]);
  return { isAvailable, isEnabled: biometrics !== undefined && wrappedKeyByBiometrics !== null };
}
