import { View, type ViewProps } from 'react-native';

import type { TextDirection } from '../../src/ports/layoutDirection';
import { DirectionContext, useDirection } from '../state/direction';

interface DirectionViewProps extends ViewProps {
  /** Defaults to the surrounding direction, which at the root is the app's. */
  direction?: TextDirection | null;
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
