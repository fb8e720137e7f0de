import type { Shortcut } from '../shortcuts/shortcutLink';

export interface ShortcutButton {
  name: Shortcut;
  label: string;
  link: string;
}

/** Everything that the widget and the control show. It holds no content and no count. */
export interface WidgetConfiguration {
  /** The sentence in the system's widget gallery. */
  description: string;
  widget: ShortcutButton[];
  control: ShortcutButton;
}

/** The home-screen widget, and the iOS lock-screen control or Android quick-settings tile. */
export interface Widgets {
  controlKind: 'lockScreen' | 'quickSettings';
  publishConfiguration(configuration: WidgetConfiguration): Promise<void>;
  /** Reports the link of each pressed shortcut, including one that launched the app. */
  subscribe(listener: (link: string) => void): () => void;
}
