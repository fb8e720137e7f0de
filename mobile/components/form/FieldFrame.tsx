import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/theme';
import { applyOpacity, radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ErrorNotice } from '../Notice';

export interface LabelledFieldProps extends PropsWithChildren {
  label?: string;
  errorMessage?: string;
  /** Shown under the control, such as a hint or a strength meter. */
  footer?: ReactNode;
}

/** A label above any control, and its error below. */
export function LabelledField({ label, errorMessage, footer, children }: LabelledFieldProps) {
  return (
    <View style={styles.field}>
      {label ? (
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      ) : null}
      {children}
      <ErrorNotice message={errorMessage} />
      {footer}
    </View>
  );
}

/** A `LabelledField` whose control sits in the bordered box of a text input. */
export function FieldFrame({
  isFocused,
  children,
  ...fieldProps
}: LabelledFieldProps & { isFocused?: boolean }) {
  const palette = usePalette();
  const accentColor = fieldProps.errorMessage ? palette.danger : palette.primary;
  const borderColor = isFocused || fieldProps.errorMessage ? accentColor : palette.border;
  return (
    <LabelledField {...fieldProps}>
      <View
        style={[
          styles.box,
          { backgroundColor: palette.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 3px ${applyOpacity(accentColor, 0.18)}` },
        ]}
      >
        {children}
      </View>
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.field,
  },
});
