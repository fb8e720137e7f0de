import type { DeviceContext } from '../session/deviceContext';

export const unpairWatch: (device: DeviceContext) => Promise<void> = async () => {};
