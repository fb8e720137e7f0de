import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../mobile/theme/tokens';

/** A centred column that keeps clear of a round screen's edge, and scrolls when it is too tall. */
export function WatchScrollView({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: '12%',
    paddingTop: '8%',
    paddingBottom: '14%',
  },
});
