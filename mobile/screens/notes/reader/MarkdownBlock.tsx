import { Pressable, StyleSheet, View } from 'react-native';

import { getTextDirection } from '../../../../src/language/textDirection';
import type { Block } from '../../../../src/notes/markdown/blocks';
import { AppText } from '../../../components/AppText';
import { DirectionView } from '../../../components/DirectionView';
import { usePalette } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { CheckboxBlock } from './CheckboxBlock';
import { MarkdownText } from './MarkdownText';

const MAX_INDENT_LENGTH = 8;

interface MarkdownBlockProps {
  block: Block;
  recordId: string;
  onEdit: () => void;
}

function BlockContent({ block: { type, marker, content } }: { block: Block }) {
  const palette = usePalette();
  switch (type) {
    case 'heading':
      return <MarkdownText role="heading" content={content} isBold style={styles.heading} />;
    case 'quote':
      return (
        <>
          <View style={[styles.quoteBar, { backgroundColor: palette.primary }]} />
          <MarkdownText color="textSecondary" content={content} isItalic />
        </>
      );
    case 'bullet':
    case 'numbered':
      return (
        <>
          <AppText variant="noteBody" color="primary" align="center" style={styles.listMarker}>
            {type === 'bullet' ? '•' : marker.trim()}
          </AppText>
          <MarkdownText content={content} />
        </>
      );
    default:
      return <MarkdownText content={content} />;
  }
}

/** A tap on text starts editing there. Screen readers read it as text and use the Edit button. */
export function MarkdownBlock({ block, recordId, onEdit }: MarkdownBlockProps) {
  const insets = {
    paddingStart: Math.min(block.indent.length, MAX_INDENT_LENGTH) * spacing.sm,
    marginTop: block.followsBlankLine ? spacing.md : 0,
  };
  // A line takes the direction of its own script, whatever the app's language.
  return (
    <DirectionView direction={getTextDirection(block.content)}>
      {block.type === 'checkbox' ? (
        <CheckboxBlock block={block} recordId={recordId} style={insets} />
      ) : (
        <Pressable accessible={false} onPress={onEdit} style={[styles.block, insets]}>
          <BlockContent block={block} />
        </Pressable>
      )}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: spacing.sm },
  heading: { fontSize: 23, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  quoteBar: { width: 3, marginEnd: spacing.xs, borderRadius: radii.pill },
  listMarker: { minWidth: 22 },
});
