import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout, useIsLargeText } from '../theme/layout';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** With less room than this for the text, at the user's text size, the annotation wraps below it. */
const MIN_TEXT_WIDTH = 96;

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  /** Shown opposite the title, or under it when the two do not fit on one line. */
  value?: string;
  subtitle?: string;
  /** Shown under the subtitle, and never truncated. */
  footer?: ReactNode;
  leading?: ReactNode;
  /** An amount or a number at the end of the row. */
  annotation?: ReactNode;
  /** A non-interactive icon or indicator at the end of the row. */
  trailing?: ReactNode;
  /** A separate control beside the row, such as a copy button. */
  action?: ReactNode;
  /** Truncates the title and subtitle, for user text of any length. */
  maxLineCount?: number;
  onPress?: () => void;
}

export function ListRow({
  title,
  value,
  subtitle,
  footer,
  leading,
  annotation,
  trailing,
  action,
  maxLineCount,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const lineCount = maxLineCount && isLargeText ? maxLineCount * 2 : maxLineCount;
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={[layout.fill, layout.wrap]}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <View style={[layout.wrap, styles.titleLine]}>
            <AppText variant="rowTitle" numberOfLines={lineCount} style={layout.shrink}>
              {title}
            </AppText>
            {value ? (
              <AppText variant="detail" color="textSecondary" style={layout.shrink}>
                {value}
              </AppText>
            ) : null}
          </View>
          {subtitle ? (
            <AppText variant="detail" color="textSecondary" numberOfLines={lineCount}>
              {subtitle}
            </AppText>
          ) : null}
          {footer}
        </View>
        {annotation ? <View style={layout.shrink}>{annotation}</View> : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

/** A row that opens something, showing its current value. */
export function LinkRow(props: ListRowProps & { onPress: () => void }) {
  // Large text needs the chevron's room.
  const hasChevron = !useIsLargeText();
  return (
    <ListRow
      {...props}
      trailing={
        hasChevron && (
          <View style={styles.chevron}>
            <Icon icon={ChevronRight} size={18} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  action: { flexDirection: 'row', marginEnd: spacing.sm, marginStart: -spacing.sm },
  titleLine: { justifyContent: 'space-between' },
  text: { flexGrow: 1, flexShrink: 1 },
  chevron: { marginStart: -spacing.sm },
});
