import type { Registry } from '../storage/registry';
import { type Shortcut, SHORTCUTS } from './shortcutLink';

/** The widget lists its shortcuts in the order of `SHORTCUTS`, whichever was turned on first. */
export function setWidgetShortcut(
  registry: Registry,
  shortcut: Shortcut,
  isShown: boolean,
): Promise<void> {
  return registry.applyChange(({ settings }) => ({
    settings: {
      widgetShortcuts: SHORTCUTS.filter((name) =>
        name === shortcut ? isShown : settings.widgetShortcuts.includes(name),
      ),
    },
  }));
}

export function setControlShortcut(registry: Registry, controlShortcut: Shortcut): Promise<void> {
  return registry.applyChange(() => ({ settings: { controlShortcut } }));
}
