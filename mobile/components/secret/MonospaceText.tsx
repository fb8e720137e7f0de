import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '../AppText';

/** A number or code. Its groups keep their left-to-right order in a right-to-left language. */
export function MonospaceText({ style, ...props }: Omit<AppTextProps, 'variant'>) {
  return <AppText {...props} variant="secret" style={[styles.text, style]} />;
}

const styles = StyleSheet.create({ text: { writingDirection: 'ltr' } });
