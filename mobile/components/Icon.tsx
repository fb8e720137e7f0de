import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import ListTodo from 'lucide-react-native/icons/list-todo';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import TextQuote from 'lucide-react-native/icons/text-quote';
import TextSearch from 'lucide-react-native/icons/text-search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import { useDirection } from '../state/direction';
import { usePalette } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

/** Icons that point along the line or depict text, and so are mirrored with the layout. */
const DIRECTIONAL_ICONS = new Set([
  ChevronLeft,
  ChevronRight,
  List,
  ListTodo,
  TextAlignStart,
  TextQuote,
  TextSearch,
  Undo2,
]);

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 22, isFilled }: IconProps) {
  const strokeColor = usePalette()[color];
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICONS.has(Glyph);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
        size={size}
        strokeWidth={1.8}
      />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
