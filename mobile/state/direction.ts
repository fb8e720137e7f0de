import { createContext, use } from 'react';

import type { TextDirection } from '../../src/ports/layoutDirection';

export const DirectionContext = createContext<TextDirection>('ltr');

/** Returns the layout direction of the nearest `DirectionView`. */
export function useDirection(): TextDirection {
  return use(DirectionContext);
}
