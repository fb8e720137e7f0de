import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, View } from 'react-native';

import { Glow } from '../../components/Glow';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { Panel } from '../../components/Panel';
import { SegmentedBar } from '../../components/SegmentedBar';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

export function TransferIllustration() {
  return (
    <View aria-hidden style={[layout.row, layout.center, styles.illustration]}>
      <Glow opacity={0.2} style={StyleSheet.absoluteFill} />
      <Panel style={[layout.center, styles.device]}>
        <Logo size={44} />
      </Panel>
      <SegmentedBar segmentCount={3} filledCount={3} />
      <IconTile icon={LockKeyhole} color="success" />
      <SegmentedBar segmentCount={3} filledCount={1} />
      <Panel style={[layout.center, styles.device]}>
        <Icon icon={ScanLine} color="primary" size={32} />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', width: 272, paddingVertical: spacing.xl },
  device: { width: 72, height: 124, padding: 0, borderWidth: 2 },
});
