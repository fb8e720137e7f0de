import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { layout } from '../../theme/layout';

export function ChartPanel({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail?: string }>) {
  return (
    <Panel>
      <View style={layout.wrap}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
