import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import { phonePermissions } from '../permissions';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

describe.each([true, false])('when the OS answers granted: %s', (granted) => {
  it.each([
    ['hasPermission', 'camera', Camera.getCameraPermissionsAsync],
    ['hasPermission', 'notifications', getPermissionsAsync],
    ['requestPermission', 'camera', Camera.requestCameraPermissionsAsync],
    ['requestPermission', 'notifications', requestPermissionsAsync],
  ])('%s returns that answer for %s', async (method, name, libraryFunction) => {
    libraryFunction.mockResolvedValueOnce({ granted });

    expect(await phonePermissions[method](name)).toBe(granted);
  });
});

it("opens the app's page in the device settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await phonePermissions.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
