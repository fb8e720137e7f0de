import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { phoneLayoutDirection } from '../layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

it('requests a mirrored layout, and reports that it is not yet in effect', () => {
  expect(phoneLayoutDirection.applyDirection('rtl', 'ar')).toBe('ltr');
  expect(forceRtl).toHaveBeenLastCalledWith(true);
});

it("stops the device's language from mirroring a left-to-right one", () => {
  phoneLayoutDirection.applyDirection('ltr', 'en');

  expect(allowRtl).toHaveBeenLastCalledWith(false);
  expect(forceRtl).toHaveBeenLastCalledWith(false);
});

it('restarts by reloading the app', async () => {
  await phoneLayoutDirection.restartApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
