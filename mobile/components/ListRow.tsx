import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { layout, useIsLargeText } from '../theme/layout';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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
  /** An amount or a badge at the end of the row. With large text it goes under the subtitle. */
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
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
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
        {isLargeText && <View style={styles.stackedAnnotation}>{annotation}</View>}
        {footer}
      </View>
      {!isLargeText && annotation ? <View style={styles.annotation}>{annotation}</View> : null}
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
  return (
    <ListRow
      {...props}
      trailing={
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} />
        </View>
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
  annotation: { maxWidth: '55%' },
  stackedAnnotation: { alignItems: 'flex-start' },
  chevron: { marginStart: -spacing.sm },
});
