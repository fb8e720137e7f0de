import { StyleSheet } from 'react-native';

import { useDirection } from '../../state/direction';
import { AppText, type AppTextProps } from '../AppText';

/** Android ignores `writingDirection`, and takes the direction from the first strong character. */
const LEFT_TO_RIGHT_MARK = '\u200e';

/** A number or code. Its groups keep their left-to-right order in a right-to-left language. */
export function MonospaceText({ style, children, ...props }: Omit<AppTextProps, 'variant'>) {
  const direction = useDirection();
  return (
    <AppText {...props} variant="secret" style={[styles.text, style]}>
      {direction === 'rtl' && LEFT_TO_RIGHT_MARK}
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { writingDirection: 'ltr' } });
