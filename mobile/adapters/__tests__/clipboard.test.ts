import { getStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { secretClipboard } from '../../../native/modules/privacy';
import { phoneClipboard } from '../clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('../../../native/modules/privacy', () => ({
  secretClipboard: { writeSecret: jest.fn(), getClipOwner: jest.fn() },
}));

function readContent({ platform = Platform.OS, owner, text = 'secret' }) {
  jest.replaceProperty(Platform, 'OS', platform);
  secretClipboard.getClipOwner.mockResolvedValue(owner);
  getStringAsync.mockClear().mockResolvedValue(text);
  return phoneClipboard.readContent();
}

afterEach(() => jest.restoreAllMocks());

it('passes the timeout to the native module', async () => {
  await phoneClipboard.writeSecret('secret', 30_000);

  expect(secretClipboard.writeSecret).toHaveBeenCalledWith('secret', 30_000);
});

it("reports another app's clip as changed without reading it", async () => {
  expect(await readContent({ owner: 'other' })).toEqual({ status: 'changed' });
  expect(getStringAsync).not.toHaveBeenCalled();
});

it('reports its own clip on iOS as unchanged without reading it', async () => {
  expect(await readContent({ platform: 'ios', owner: 'app' })).toEqual({ status: 'unchanged' });
  expect(getStringAsync).not.toHaveBeenCalled();
});

it('returns the text of its own clip on Android', async () => {
  expect(await readContent({ platform: 'android', owner: 'app' })).toEqual({
    status: 'text',
    text: 'secret',
  });
});

it.each([
  ['before the owner check', 'unknown'],
  ['after the owner check', 'app'],
])('reports an Android clipboard hidden %s as unreadable', async (_, owner) => {
  expect(await readContent({ platform: 'android', owner, text: '' })).toEqual({
    status: 'unreadable',
  });
});
