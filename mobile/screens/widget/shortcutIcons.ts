import Feather from 'lucide-react-native/icons/feather';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wallet from 'lucide-react-native/icons/wallet';

export const SHORTCUT_ICONS = {
  note: { icon: Feather, color: 'primary' },
  transaction: { icon: Wallet, color: 'success' },
  password: { icon: KeyRound, color: 'purple' },
} as const;
