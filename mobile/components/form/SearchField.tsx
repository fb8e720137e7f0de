import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useKeyboardShortcut } from '../../hooks/useKeyboardShortcut';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  query: string;
  /** Called with null when the search is closed. */
  onChange: (query: string | null) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  useKeyboardShortcut('search', () => inputRef.current?.focus());
  return (
    <TextField
      ref={inputRef}
      role="searchbox"
      label={label}
      placeholder={label}
      isLabelHidden
      isVerbatim
      autoFocus={query === ''}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      trailing={
        <IconButton icon={X} label={t('common.closeSearch')} onPress={() => onChange(null)} />
      }
    />
  );
}
