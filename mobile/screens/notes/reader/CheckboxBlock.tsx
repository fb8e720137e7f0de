import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Block } from '../../../../src/notes/markdown/blocks';
import { toggleCheckbox } from '../../../../src/notes/markdown/lineEditing';
import { isChecked } from '../../../../src/notes/markdown/lines';
import { updateNote } from '../../../../src/notes/noteContent';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useSessionAction } from '../../../hooks/useSessionAction';
import { useAdapters, useSession } from '../../../state/services';
import { layout } from '../../../theme/layout';
import { sizes } from '../../../theme/tokens';
import { MarkdownText } from './MarkdownText';

interface CheckboxBlockProps {
  block: Block;
  recordId: string;
  style: StyleProp<ViewStyle>;
}

export function CheckboxBlock({ block, recordId, style }: CheckboxBlockProps) {
  const { haptics } = useAdapters();
  const { records } = useSession();
  const isDone = isChecked(block);
  const [toggleDone] = useSessionAction(() => {
    haptics?.playFeedback('selection');
    return updateNote(records, recordId, ({ body }) => ({
      body: toggleCheckbox(body, block.start),
    }));
  });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      onPress={toggleDone}
      style={[layout.row, styles.row, style]}
    >
      <Icon icon={isDone ? SquareCheck : Square} color={isDone ? 'primary' : 'textSecondary'} />
      <MarkdownText content={block.content} color={isDone ? 'textSecondary' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
