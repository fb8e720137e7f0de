import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, radii, spacing } from '../../theme/tokens';
import { useIsWatchConnected } from './useIsWatchConnected';

const CONNECTION_ICONS = {
  connected: { icon: Bluetooth, color: 'success' },
  disconnected: { icon: BluetoothOff, color: 'textSecondary' },
} as const;

export function ConnectionPanel() {
  const { t } = useTranslation();
  const palette = usePalette();
  const connection = useIsWatchConnected() ? 'connected' : 'disconnected';
  const { icon, color } = CONNECTION_ICONS[connection];
  const lineStyle = [styles.line, { backgroundColor: applyOpacity(palette[color], 0.4) }];
  return (
    <Panel style={styles.panel}>
      <View style={[layout.row, layout.center]}>
        <IconTile icon={Watch} color={color} isLarge />
        <View style={lineStyle} />
        <Icon icon={icon} color={color} />
        <View style={lineStyle} />
        <IconTile icon={Smartphone} color={color} isLarge />
      </View>
      <AppText role="heading" variant="heading" align="center" style={styles.heading}>
        {t(`watch.${connection}`)}
      </AppText>
      <AppText variant="detail" color="textSecondary" align="center">
        {t(`watch.${connection}Message`)}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingVertical: spacing.xxl },
  line: { width: 32, height: 2, borderRadius: radii.pill },
  heading: { marginTop: spacing.lg },
});
