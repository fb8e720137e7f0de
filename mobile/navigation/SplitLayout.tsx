import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveTab } from '../hooks/useActiveTab';
import { useSessionSelector } from '../state/sessionStore';
import { layout, useIsWideLayout } from '../theme/layout';
import { usePalette } from '../theme/theme';
import { ActiveTab } from './HomeScreen';
import { Sidebar } from './Sidebar';

/**
 * In the wide layout, puts the sidebar and the active tab beside the route stack. The stack keeps
 * its position in the tree, so rotating the device remounts no route.
 */
export function SplitLayout({ children }: PropsWithChildren) {
  const isWide = useIsWideLayout();
  const [activeTab] = useActiveTab();
  const hasOpenRoute = useSessionSelector((state) => state.view.routes.length > 1);
  const isTabFullWidth = isWide && activeTab === 'records' && !hasOpenRoute;
  const divider = { borderEndWidth: 1, borderColor: usePalette().border };
  return (
    <View style={styles.panes}>
      {isWide && (
        <>
          <View style={[styles.sidebar, divider]}>
            <Sidebar />
          </View>
          <View style={isTabFullWidth ? layout.fill : [styles.listPane, divider]}>
            <ActiveTab />
          </View>
        </>
      )}
      <View style={[layout.fill, isTabFullWidth && styles.hidden]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidebar: { width: 220 },
  listPane: { width: '37%', maxWidth: 392 },
  hidden: { display: 'none' },
});
