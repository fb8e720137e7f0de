import { Children, Fragment, type PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '../theme/theme';
import { applyOpacity, radii, spacing } from '../theme/tokens';

interface PanelProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** A padded surface with a thin border. Panels are never nested. */
export function Panel({ style, children }: PanelProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: palette.surface, borderColor: palette.border },
        style,
      ]}
    >
      {children}
    </View>
  );
}

interface RowPanelProps extends PropsWithChildren {
  /** On a sheet, whose colour a panel would otherwise share. */
  isInset?: boolean;
}

/** A panel of rows with a divider between each two. A child that renders nothing adds no divider. */
export function RowPanel({ isInset, children }: RowPanelProps) {
  const palette = usePalette();
  return (
    <Panel style={[styles.rowPanel, isInset && { backgroundColor: palette.background }]}>
      {Children.map(children, (child) => (
        <Fragment>
          <View style={[styles.divider, { backgroundColor: palette.border }]} />
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

interface PanelSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  isSelected?: boolean;
}

/** One row of a virtualised list. Consecutive segments look like one `RowPanel`. */
export function PanelSegment({ isFirst, isLast, isSelected, children }: PanelSegmentProps) {
  const palette = usePalette();
  const backgroundColor = isSelected ? applyOpacity(palette.primary) : palette.surface;
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        { backgroundColor, borderColor: palette.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, gap: spacing.md, borderWidth: 1, borderRadius: radii.panel },
  rowPanel: { padding: 0, gap: 0, overflow: 'hidden' },
  // A divider takes no height, so the first is clipped and adjacent ones coincide.
  divider: { height: 1, marginTop: -1 },
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  lastSegment: { borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel },
});
