import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  addTags,
  countTags,
  MAX_TAG_LENGTH,
  parseTags,
  suggestTags,
} from '../../../../src/notes/tags';
import { MAX_LINE_LENGTH } from '../../../../src/records/baseRecord';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { TextField } from '../../../components/form/TextField';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/sheet/Sheet';
import { useSummaries } from '../../../hooks/useSummaries';
import { createViewStateHook } from '../../../hooks/viewState';
import { layout } from '../../../theme/layout';

const MAX_SUGGESTION_COUNT = 9;

const useTagInput = createViewStateHook('notes.tagInput', '');

interface TagSheetProps {
  tags: string[];
  onChange: (tags: string[]) => void;
  onClose: () => void;
}

/** Subscribes to the input itself, because a sheet's children get their props one pass late. */
function TagField({ isTooLong, onSubmit }: { isTooLong: boolean; onSubmit: () => void }) {
  const { t } = useTranslation();
  const [input, setInput] = useTagInput();
  return (
    <TextField
      label={t('tags.add')}
      placeholder={t('tags.add')}
      isLabelHidden
      autoFocus
      autoCapitalize="none"
      maxLength={MAX_LINE_LENGTH}
      submitBehavior="submit"
      value={input}
      errorMessage={isTooLong ? t('tags.tooLong', { maxLength: MAX_TAG_LENGTH }) : undefined}
      onChangeText={setInput}
      onSubmitEditing={onSubmit}
    />
  );
}

export function TagSheet({ tags, onChange, onClose }: TagSheetProps) {
  const { t } = useTranslation();
  const notes = useSummaries('note');
  const knownTags = useMemo(() => [...countTags(notes).keys()], [notes]);
  const [input, setInput] = useTagInput();
  const typedTags = parseTags(input);
  const isTooLong = typedTags.some((tag) => tag.length > MAX_TAG_LENGTH);
  const suggestions = suggestTags(knownTags, input)
    .filter((tag) => !tags.includes(tag))
    .slice(0, MAX_SUGGESTION_COUNT);

  function commitTags(additions: string[]) {
    if (isTooLong) return;
    onChange(addTags(tags, additions, knownTags));
    setInput('');
  }

  function closeSheet() {
    commitTags(typedTags);
    if (!isTooLong) onClose();
  }

  return (
    <Sheet
      title={t('notes.fields.tags')}
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      {tags.length > 0 && (
        <View style={layout.wrap}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              icon={X}
              label={tag}
              accessibilityLabel={t('tags.removeNamed', { tag })}
              isSelected
              onPress={() => onChange(tags.filter((otherTag) => otherTag !== tag))}
            />
          ))}
        </View>
      )}
      <TagField isTooLong={isTooLong} onSubmit={() => commitTags(typedTags)} />
      {suggestions.length > 0 && <SectionHeader title={t('tags.suggestions')} />}
      <View style={layout.wrap}>
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            icon={Plus}
            label={tag}
            accessibilityLabel={t('tags.addNamed', { tag })}
            onPress={() => commitTags([...typedTags.slice(0, -1), tag])}
          />
        ))}
      </View>
    </Sheet>
  );
}
