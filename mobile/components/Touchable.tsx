import { use, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { PressListenerContext } from '../state/focus';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and visible pressed and disabled states. */
export function Touchable({ onPress, style, role = 'button', ...props }: TouchableProps) {
  const viewRef = useRef<View>(null);
  const notifyPress = use(PressListenerContext);

  function handlePress() {
    if (viewRef.current) notifyPress?.(viewRef.current);
    onPress();
  }

  return (
    <Pressable
      {...props}
      ref={viewRef}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
