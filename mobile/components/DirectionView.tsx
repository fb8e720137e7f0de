import { View, type ViewProps } from 'react-native';

import type { TextDirection } from '../../src/ports/layoutDirection';
import { DirectionContext, useDirection } from '../state/direction';

interface DirectionViewProps extends ViewProps {
  /** Null keeps the surrounding direction. */
  direction: TextDirection | null;
}

/** Sets the direction of the rows, text alignment and icons inside it. */
export function DirectionView({ direction, style, ...props }: DirectionViewProps) {
  const outerDirection = useDirection();
  const innerDirection = direction ?? outerDirection;
  // react-native-web resolves `start` and `end` from this prop, and a phone from the style.
  const browserProps = { dir: innerDirection };
  return (
    <DirectionContext value={innerDirection}>
      <View {...props} {...browserProps} style={[style, { direction: innerDirection }]} />
    </DirectionContext>
  );
}
