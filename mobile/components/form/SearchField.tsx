import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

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
  return (
    <TextField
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
