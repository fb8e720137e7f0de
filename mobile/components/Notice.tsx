import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { normalizeDigits } from '../../src/common/text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { layout } from '../theme/layout';
import { type ColorName, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  message: string;
  color?: ColorName;
  icon?: LucideIcon;
}

/** An inline message with an icon. */
export function Notice({ message, color = 'warning', icon = CircleAlert }: NoticeProps) {
  return (
    <View style={[layout.row, styles.notice]}>
      <Icon icon={icon} color={color} size={18} />
      <AppText variant="detail" color={color} style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

/** An error beside its field. A message that differs only in its digits is announced once. */
export function ErrorNotice({ message }: { message: string | undefined }) {
  if (!message) return null;
  return <AnnouncedNotice key={normalizeDigits(message).replace(/\d/g, '')} message={message} />;
}

function AnnouncedNotice({ message }: { message: string }) {
  const [initialMessage] = useState(message);
  useAnnouncement(initialMessage);
  return (
    <View role="alert">
      <Notice message={message} color="danger" />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.xs } });
