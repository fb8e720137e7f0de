import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ToastOptions } from '../../state/toasts';
import { layout, useIsSmallPhone } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** With less room than this for the text, at the user's text size, the action wraps below it. */
const MIN_TEXT_WIDTH = 88;

interface ToastProps extends Pick<ToastOptions, 'message' | 'action'> {
  leading: ReactNode;
  detail?: string;
}

export function Toast({ leading, message, detail, action }: ToastProps) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const titleVariant = useIsSmallPhone() ? 'labelStrong' : 'title';
  useAnnouncement(message);
  const colors = {
    backgroundColor: palette.surfaceRaised,
    borderColor: palette.border,
    boxShadow: `0 10px 28px ${applyOpacity(palette.shadow, 0.25)}`,
  };
  return (
    <View style={[layout.wrap, styles.toast, colors]}>
      {leading}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        {/* A browser announces an inserted alert, but not an inserted status. */}
        <AppText role="alert" variant={detail ? titleVariant : 'label'}>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <View style={[styles.action, { maxWidth: `${40 * fontScale}%` }]}>
          <Button variant="text" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.md,
    width: '100%',
    maxWidth: sizes.formColumn,
    minHeight: 60,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  action: { margin: -spacing.md },
});
