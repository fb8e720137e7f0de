/** Each shortcut is named after the record type whose empty form it opens. */
export const SHORTCUTS = ['note', 'transaction', 'password'] as const;
export type Shortcut = (typeof SHORTCUTS)[number];

export function buildShortcutLink(shortcut: Shortcut): string {
  return `latchbook://new/${shortcut}`;
}

/** Requires an exact match, so a link that carries a query, fragment or further path is ignored. */
export function parseShortcutLink(link: string): Shortcut | null {
  return SHORTCUTS.find((shortcut) => buildShortcutLink(shortcut) === link) ?? null;
}
