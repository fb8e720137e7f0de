import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldFrame, type LabelledFieldProps } from './FieldFrame';

export interface TextFieldProps
  extends BareTextInputProps, Pick<LabelledFieldProps, 'errorMessage' | 'footer'> {
  isLabelHidden?: boolean;
  /** Masks the text and adds a button that shows it. */
  isSecret?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  errorMessage,
  footer,
  isLabelHidden,
  isSecret,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // The edit menu of a revealed secret would offer Copy, which bypasses the clipboard guard.
  const secretProps: Partial<BareTextInputProps> = {
    variant: 'secret',
    isVerbatim: true,
    secureTextEntry: !isRevealed,
    contextMenuHidden: isRevealed,
  };
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : inputProps.label}
      errorMessage={errorMessage}
      footer={footer}
      isFocused={isFocused}
    >
      <BareTextInput
        {...(isSecret && secretProps)}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {isSecret && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'password.hide' : 'password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.control, paddingStart: spacing.lg, paddingEnd: spacing.md },
  multiline: { minHeight: 104, paddingTop: 15, paddingBottom: 15 },
});
