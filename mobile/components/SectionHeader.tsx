import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={[layout.wrap, styles.header]}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
});
