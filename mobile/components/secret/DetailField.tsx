import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { CopyButton } from './CopyButton';

interface DetailRowProps extends PropsWithChildren {
  label: string;
  /** Adds a copy button for this text. */
  textToCopy?: string;
  footer?: ReactNode;
}

export function DetailRow({ label, textToCopy, footer, children }: DetailRowProps) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {children}
        {textToCopy !== undefined && <CopyButton fieldLabel={label} getText={() => textToCopy} />}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

export function LabelledValue({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.value}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

interface DetailFieldProps {
  label: string;
  value: string;
  isCopyable?: boolean;
  badge?: ReactNode;
}

/** A visible value on a detail screen. An empty value renders nothing. */
export function DetailField({ label, value, isCopyable = true, badge }: DetailFieldProps) {
  if (value === '') return null;
  return (
    <DetailRow label={label} textToCopy={isCopyable ? value : undefined}>
      <LabelledValue label={label}>
        <View style={layout.wrap}>
          <AppText style={layout.shrink}>{value}</AppText>
          {badge}
        </View>
      </LabelledValue>
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: 6,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1, gap: spacing.xs },
  footer: { paddingEnd: 10 },
});
