import type { FocusView } from '../../mobile/state/focus';

/** Leaves the focus on a usable element, such as a field that has just focused itself. */
export const focusBrowserView: FocusView = (view) => {
  const isFocusLost = document.activeElement?.matches('body, [inert] *');
  if (isFocusLost && view instanceof HTMLElement) view.focus({ preventScroll: true });
};
