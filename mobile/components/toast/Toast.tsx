import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ToastOptions } from '../../state/toasts';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface ToastProps extends Pick<ToastOptions, 'message' | 'action'> {
  leading: ReactNode;
  detail?: string;
}

export function Toast({ leading, message, detail, action }: ToastProps) {
  const palette = usePalette();
  useAnnouncement(message);
  const colors = {
    backgroundColor: palette.surfaceRaised,
    borderColor: palette.border,
    boxShadow: `0 10px 28px ${applyOpacity(palette.shadow, 0.25)}`,
  };
  return (
    <View style={[layout.row, styles.toast, colors]}>
      {leading}
      <View style={layout.fill}>
        <AppText role="status" variant={detail ? 'title' : 'label'}>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.formColumn,
    minHeight: 60,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  action: { maxWidth: '40%', margin: -spacing.md },
});
