import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

const MIN_COLUMN_WIDTH = 340;

/** Puts its `Column` children side by side where its own width allows, and stacks them elsewhere. */
export function WrappingColumns({ children }: PropsWithChildren) {
  return <View style={styles.columns}>{children}</View>;
}

export function Column({ children }: PropsWithChildren) {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH, gap: spacing.md },
});
