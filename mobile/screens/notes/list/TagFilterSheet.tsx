import Hash from 'lucide-react-native/icons/hash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countTags, suggestTags } from '../../../../src/notes/tags';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/sheet/Sheet';
import { useSummaries } from '../../../hooks/useSummaries';
import { layout } from '../../../theme/layout';

/** With more tags than this, a field finds the less used ones. */
const MAX_VISIBLE_TAG_COUNT = 30;

interface TagOptionsProps {
  selectedTag: string | null;
  onSelect: (tag: string | null) => void;
}

function TagOptions({ selectedTag, onSelect }: TagOptionsProps) {
  const { t } = useTranslation();
  const notes = useSummaries('note');
  const tagCounts = useMemo(() => countTags(notes), [notes]);
  const [query, setQuery] = useState('');
  const tags = suggestTags([...tagCounts.keys()], query).slice(0, MAX_VISIBLE_TAG_COUNT);
  return (
    <>
      {tagCounts.size > MAX_VISIBLE_TAG_COUNT && (
        <TextField
          label={t('tags.find')}
          placeholder={t('tags.find')}
          isLabelHidden
          isVerbatim
          value={query}
          onChangeText={setQuery}
        />
      )}
      {tags.length === 0 && <AppText color="textSecondary">{t('tags.empty')}</AppText>}
      <View style={layout.wrap}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            role="radio"
            icon={Hash}
            label={t('tags.withCount', { tag, noteCount: tagCounts.get(tag) ?? 0 })}
            isSelected={tag === selectedTag}
            onPress={() => onSelect(tag)}
          />
        ))}
      </View>
      {selectedTag !== null && (
        <Button variant="text" label={t('tags.any')} onPress={() => onSelect(null)} />
      )}
    </>
  );
}

export function TagFilterSheet({
  selectedTag,
  onSelect,
  onClose,
}: TagOptionsProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('notes.fields.tags')} onClose={onClose}>
      <TagOptions
        selectedTag={selectedTag}
        onSelect={(tag) => {
          onSelect(tag);
          onClose();
        }}
      />
    </Sheet>
  );
}
