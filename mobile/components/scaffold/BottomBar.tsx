import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOffsetContext } from '../../state/toasts';
import { spacing } from '../../theme/tokens';

export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Controls at the bottom of a screen: clear of the home bar, with toasts kept above them. */
export function BottomBar({ style, ...props }: ViewProps) {
  const registerToastOffset = use(ToastOffsetContext);
  const isFocused = useIsFocused();
  const marginBottom = useBottomInset();
  const [height, setHeight] = useState(0);

  useEffect(
    () => (isFocused ? registerToastOffset?.(height + spacing.sm) : undefined),
    [registerToastOffset, isFocused, height],
  );

  return (
    <View
      {...props}
      style={[{ marginBottom }, style]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    />
  );
}
