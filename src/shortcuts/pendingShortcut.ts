import { createObservable, type Observable } from '../common/observable';
import type { Widgets } from '../ports/widgets';
import type { SessionManager } from '../session/sessionManager';
import { parseShortcutLink, type Shortcut } from './shortcutLink';

/** Holds a pressed shortcut while the Lock screen is shown, until a session opens its form. */
export class PendingShortcut {
  private readonly currentShortcut = createObservable<Shortcut | null>(null);

  readonly shortcut: Observable<Shortcut | null> = this.currentShortcut;

  startMonitoring({ state }: SessionManager, widgets: Widgets): () => void {
    const unsubscribeFromLinks = widgets.subscribe((link) => {
      const shortcut = parseShortcutLink(link);
      if (shortcut && state.getValue().status !== 'setup') this.currentShortcut.setValue(shortcut);
    });
    // Leaving the Lock screen locks again, so an abandoned shortcut never reaches a later unlock.
    const unsubscribeFromState = state.subscribe(() => {
      if (state.getValue().status === 'locked') this.clearShortcut();
    });
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromState();
    };
  }

  clearShortcut(): void {
    this.currentShortcut.setValue(null);
  }
}
