import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';

interface FavouriteButtonProps {
  isFavourite: boolean;
  onChange: (isFavourite: boolean) => void;
}

export function FavouriteButton({ isFavourite, onChange }: FavouriteButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Star}
      label={t(isFavourite ? 'notes.removeFavourite' : 'notes.addFavourite')}
      color={isFavourite ? 'warning' : 'textSecondary'}
      isIconFilled={isFavourite}
      onPress={() => onChange(!isFavourite)}
    />
  );
}
