import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

import type { Biometrics } from '../../src/ports/biometrics';

const ITEM_KEY = 'wrappingKey';
const ITEM_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: 'app.latchbook.biometrics',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

/** expo-secure-store rejects for a cancelled, failed or locked-out prompt, with no distinct code. */
export const phoneBiometrics: Biometrics = {
  isAvailable: async () => SecureStore.canUseBiometricAuthentication(),
  async storeKey(key, authenticationPrompt) {
    try {
      await SecureStore.setItemAsync(ITEM_KEY, bytesToHex(key), {
        ...ITEM_OPTIONS,
        authenticationPrompt,
      });
      return 'stored';
    } catch {
      return 'cancelled';
    }
  },
  async readKey(authenticationPrompt) {
    try {
      const keyHex = await SecureStore.getItemAsync(ITEM_KEY, {
        ...ITEM_OPTIONS,
        authenticationPrompt,
      });
      return keyHex === null ? { status: 'missing' } : { status: 'found', key: hexToBytes(keyHex) };
    } catch {
      return { status: 'cancelled' };
    }
  },
  deleteKey: () => SecureStore.deleteItemAsync(ITEM_KEY, ITEM_OPTIONS),
  async authenticateUser(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success;
  },
};
