import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import type { Permissions } from '../../src/ports/permissions';

export const phonePermissions: Permissions = {
  async hasPermission(name) {
    const response = await (name === 'camera'
      ? Camera.getCameraPermissionsAsync()
      : getPermissionsAsync());
    return response.granted;
  },
  async requestPermission(name) {
    const response = await (name === 'camera'
      ? Camera.requestCameraPermissionsAsync()
      : requestPermissionsAsync());
    return response.granted;
  },
  openSettings: () => Linking.openSettings(),
};
