import type { LayoutDirection } from '../../src/ports/layoutDirection';

export const browserLayoutDirection: LayoutDirection = {
  applyDirection(direction, locale) {
    document.documentElement.dir = direction;
    document.documentElement.lang = locale;
    return direction;
  },
};
