import type { Clipboard } from '../../src/ports/clipboard';

/** A browser cannot expire a clip, so only the guard's own timer and focus check clear it. */
export const browserClipboard: Clipboard = {
  async writeSecret(text) {
    // Clearing needs the read permission. Reading first asks for it, and rejects without it.
    await navigator.clipboard.readText();
    await navigator.clipboard.writeText(text);
  },
  readContent: async () => ({ status: 'text', text: await navigator.clipboard.readText() }),
  clearContent: () => navigator.clipboard.writeText(''),
  cancelScheduledClear: async () => {},
};
