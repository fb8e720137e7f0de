import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../mobile/components/AppText';
import { Icon } from '../../mobile/components/Icon';
import { Touchable } from '../../mobile/components/Touchable';
import { type ColorName, spacing } from '../../mobile/theme/tokens';
import { WatchScrollView } from './WatchScrollView';

interface MessageProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  message: string;
  /** Makes the whole message a button. */
  onPress?: () => void;
}

export function Message({ icon, color, title, message, onPress }: MessageProps) {
  const content = (
    <View style={styles.content}>
      <Icon icon={icon} color={color} size={52} />
      <AppText variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
  return (
    <WatchScrollView>
      {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
    </WatchScrollView>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', gap: spacing.xs } });
