import type { LucideIcon } from 'lucide-react-native';
import Asterisk from 'lucide-react-native/icons/asterisk';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Droplet from 'lucide-react-native/icons/droplet';
import Feather from 'lucide-react-native/icons/feather';
import Folder from 'lucide-react-native/icons/folder';
import Heart from 'lucide-react-native/icons/heart';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wallet from 'lucide-react-native/icons/wallet';

import type { RecordType } from '../../../src/records/record';
import type { ColorName } from '../../theme/tokens';

/** The icon and colour of each record type that can be moved to the recycle bin. */
export const RECORD_TYPE_TILES = {
  note: { icon: Feather, color: 'primary' },
  folder: { icon: Folder, color: 'primary' },
  password: { icon: KeyRound, color: 'warning' },
  card: { icon: CreditCard, color: 'primary' },
  document: { icon: IdCard, color: 'success' },
  other: { icon: Asterisk, color: 'purple' },
  cycleDay: { icon: Droplet, color: 'rose' },
  intimacy: { icon: Heart, color: 'purple' },
  transaction: { icon: Wallet, color: 'success' },
} satisfies Partial<Record<RecordType, { icon: LucideIcon; color: ColorName }>>;

export type ItemType = keyof typeof RECORD_TYPE_TILES;
