import type { DeviceSettings } from '../../src/storage/registry';
import { useServices } from '../state/services';
import { useObservable } from './useObservable';

export function useDeviceSettings(): DeviceSettings {
  return useObservable(useServices().sessionManager.device.registry.content).settings;
}
