import { StyleSheet, useWindowDimensions } from 'react-native';

import { sizes, spacing } from './tokens';

/** Flexbox arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  stack: { gap: spacing.md },
});

/** True at text sizes for which columns of text have to be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}

export function useIsSmallPhone(): boolean {
  return useWindowDimensions().width <= sizes.smallPhoneWidth;
}

/** True in either orientation. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= sizes.tabletShortSide;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
