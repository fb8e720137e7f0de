import { getStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { secretClipboard } from '../../native/modules/privacy';
import type { Clipboard } from '../../src/ports/clipboard';

/**
 * Writes natively, because expo-clipboard cannot mark a clip as sensitive, local or expiring. It
 * never reads another app's clip, which would raise the OS's paste prompt.
 */
export const phoneClipboard: Clipboard = {
  writeSecret: (text, timeoutMs) => secretClipboard.writeSecret(text, timeoutMs),
  clearContent: () => secretClipboard.clearContent(),
  cancelScheduledClear: () => secretClipboard.cancelScheduledClear(),
  async readContent() {
    const owner = await secretClipboard.getClipOwner();
    if (owner === 'unknown') return { status: 'unreadable' };
    if (owner === 'other') return { status: 'changed' };
    if (Platform.OS === 'ios') return { status: 'unchanged' };
    // Android returns an empty string, not an error, if window focus was lost since the owner check.
    const text = await getStringAsync();
    return text === '' ? { status: 'unreadable' } : { status: 'text', text };
  },
};
