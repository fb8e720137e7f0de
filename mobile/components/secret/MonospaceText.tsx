import { I18nManager, StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '../AppText';

/** Android ignores `writingDirection`, and takes the direction from the first strong character. */
const LEFT_TO_RIGHT_MARK = '\u200e';

/** A number or code. Its groups keep their left-to-right order in a right-to-left language. */
export function MonospaceText({ style, children, ...props }: Omit<AppTextProps, 'variant'>) {
  return (
    <AppText {...props} variant="secret" style={[styles.text, style]}>
      {I18nManager.isRTL && LEFT_TO_RIGHT_MARK}
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { writingDirection: 'ltr' } });
