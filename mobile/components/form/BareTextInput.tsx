import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { getTextDirection } from '../../../src/language/textDirection';
import { useDirection } from '../../state/direction';
import { getFontStyle } from '../../theme/fontStyle';
import { useAppTheme } from '../../theme/theme';
import { maxFontScales, type TextVariant, typography } from '../../theme/tokens';

/** Keeps the text out of the keyboard's dictionary and stops the OS from altering it. */
const VERBATIM_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

/** Android takes the order of digit groups from `direction`, and iOS from `writingDirection`. */
const LEFT_TO_RIGHT_STYLE: TextStyle = {
  direction: 'ltr',
  writingDirection: 'ltr',
  textAlign: 'left',
};

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  variant?: TextVariant;
  /** For secrets, usernames and codes: no autocorrect, spellcheck or capitalisation. */
  isVerbatim?: boolean;
}

/** A themed input with no frame. Autofill is off, so that no other service is offered its text. */
export function BareTextInput({
  label,
  variant = 'body',
  isVerbatim,
  style,
  ...props
}: BareTextInputProps) {
  const { palette, dark } = useAppTheme();
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...font } = typography[variant];
  // Typed letters align by their own script. Unlike in a Text, `right` is never mirrored here.
  const isRightAligned = useDirection() === 'rtl' && getTextDirection(props.value ?? '') !== 'ltr';
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      textContentType="none"
      importantForAutofill="no"
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScales[variant]}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.primary}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...(isVerbatim && VERBATIM_PROPS)}
      {...props}
      style={[
        font,
        getFontStyle(font.fontFamily),
        props.multiline && { lineHeight },
        { color: palette.text },
        styles.input,
        isRightAligned && { textAlign: 'right' },
        variant === 'secret' && LEFT_TO_RIGHT_STYLE,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0, minWidth: 0 } });
