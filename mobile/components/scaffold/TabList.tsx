import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TAB_NAMES, type TabName, useActiveTab } from '../../hooks/useActiveTab';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { layout, useIsSmallPhone } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const TAB_ICONS = {
  notes: NotebookPen,
  vault: KeyRound,
  records: ChartNoAxesColumn,
  me: CircleUserRound,
};

/** The four tabs: a row in the tab bar, or a column in the sidebar. */
export function TabList({ isVertical }: { isVertical?: boolean }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isSmallPhone = useIsSmallPhone();
  const [activeTab, setActiveTab] = useActiveTab();
  const { closeDetail } = useDetailNavigation();

  function selectTab(tabName: TabName) {
    setActiveTab(tabName);
    closeDetail();
  }

  return (
    <View role="tablist" style={isVertical ? styles.column : styles.row}>
      {TAB_NAMES.map((tabName) => {
        const isSelected = tabName === activeTab;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={tabName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(tabName)}
            style={[
              isVertical ? [layout.row, styles.sidebarTab] : [layout.center, styles.barTab],
              isSelected && { backgroundColor: applyOpacity(palette.primary) },
            ]}
          >
            <Icon icon={TAB_ICONS[tabName]} color={color} />
            <AppText
              variant={isVertical ? 'rowTitle' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={isSmallPhone ? 1.1 : 1.3}
            >
              {t(`tabs.${tabName}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.xs },
  barTab: { flexGrow: 1, flexShrink: 1, minWidth: 44, gap: 2, minHeight: 54, borderRadius: 18 },
  sidebarTab: { gap: spacing.md, minHeight: 48, paddingHorizontal: 14, borderRadius: radii.field },
});
