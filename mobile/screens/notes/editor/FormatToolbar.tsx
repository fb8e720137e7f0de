import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListTodo from 'lucide-react-native/icons/list-todo';
import TextQuote from 'lucide-react-native/icons/text-quote';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { toggleEmphasis } from '../../../../src/notes/markdown/emphasisEditing';
import { toggleLineStyle } from '../../../../src/notes/markdown/lineEditing';
import { IconButton } from '../../../components/IconButton';
import { usePalette } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import type { TextTransform } from './BodyInput';

const EMPHASIS_BUTTONS = [
  { style: 'bold', icon: Bold },
  { style: 'italic', icon: Italic },
] as const;

const LINE_BUTTONS = [
  { style: 'heading', icon: Heading },
  { style: 'bullet', icon: List },
  { style: 'checkbox', icon: ListTodo },
  { style: 'quote', icon: TextQuote },
] as const;

interface FormatToolbarProps extends PropsWithChildren {
  onFormat: (transform: TextTransform) => void;
}

/** Scrolls on a phone that is too narrow for every button at its full touch size. */
export function FormatToolbar({ onFormat, children }: FormatToolbarProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ScrollView
      role="toolbar"
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[
        styles.toolbar,
        { backgroundColor: palette.surfaceRaised, borderColor: palette.border },
      ]}
      contentContainerStyle={styles.buttons}
    >
      {EMPHASIS_BUTTONS.map(({ style, icon }) => (
        <IconButton
          key={style}
          icon={icon}
          color="text"
          label={t(`formatting.${style}`)}
          onPress={() => onFormat((state) => toggleEmphasis(state, style))}
        />
      ))}
      {LINE_BUTTONS.map(({ style, icon }) => (
        <IconButton
          key={style}
          icon={icon}
          color="text"
          label={t(`formatting.${style}`)}
          onPress={() => onFormat((state) => toggleLineStyle(state, style))}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderWidth: 1, borderRadius: radii.panel },
  buttons: { flexGrow: 1, justifyContent: 'space-around', paddingVertical: spacing.xs },
});
