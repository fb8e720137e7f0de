import type { Lifecycle } from '../../src/ports/lifecycle';

/** The foreground is the focused window. A file dialog takes the focus too. */
export const desktopLifecycle: Lifecycle = {
  reportsSystemUiAsBackground: true,
  subscribe(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    const emitBackground = () => listener('background');

    function handleVisibilityChange() {
      if (document.hidden) emitBackground();
      else if (document.hasFocus()) listener('active');
    }

    addEventListener('focus', () => listener('active'), options);
    addEventListener('blur', emitBackground, options);
    // The earliest notice of a closing window: locking now sends open drafts to the worker.
    addEventListener('beforeunload', emitBackground, options);
    document.addEventListener('visibilitychange', handleVisibilityChange, options);
    return () => subscription.abort();
  },
};
