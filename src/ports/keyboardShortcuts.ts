export const SHORTCUT_NAMES = ['new', 'search', 'save', 'close', 'lock'] as const;

export type ShortcutName = (typeof SHORTCUT_NAMES)[number];

export interface KeyboardShortcuts {
  /** The handlers of a shortcut run newest first, until one returns true. */
  addHandler(name: ShortcutName, handler: () => boolean): () => void;
  /** The keys as this keyboard labels them, such as `['Ctrl', 'S']`. */
  getKeyLabels(name: ShortcutName): string[];
}
