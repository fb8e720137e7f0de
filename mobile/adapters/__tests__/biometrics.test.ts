import { authenticateAsync } from 'expo-local-authentication';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { phoneBiometrics } from '../biometrics';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores the key behind authentication, on this device only', async () => {
  await phoneBiometrics.storeKey(Uint8Array.of(1, 255), 'prompt');

  expect(setItemAsync).toHaveBeenCalledWith(
    'wrappingKey',
    '01ff',
    expect.objectContaining({ requireAuthentication: true, keychainAccessible: 'thisDeviceOnly' }),
  );
});

it('returns the stored key', async () => {
  getItemAsync.mockResolvedValue('01ff');

  expect(await phoneBiometrics.readKey('prompt')).toEqual({
    status: 'found',
    key: Uint8Array.of(1, 255),
  });
});

it('reports the key as missing after an enrolment change', async () => {
  getItemAsync.mockResolvedValue(null);

  expect(await phoneBiometrics.readKey('prompt')).toEqual({ status: 'missing' });
});

it('reports a rejected prompt as cancelled', async () => {
  getItemAsync.mockRejectedValue(new Error('User canceled the operation'));

  expect(await phoneBiometrics.readKey('prompt')).toEqual({ status: 'cancelled' });
});

it('authenticates with strong biometrics and no passcode fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await phoneBiometrics.authenticateUser('prompt');

  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ biometricsSecurityLevel: 'strong', disableDeviceFallback: true }),
  );
});
