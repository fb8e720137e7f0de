import type { LucideIcon } from 'lucide-react-native';
import BookUser from 'lucide-react-native/icons/book-user';
import Car from 'lucide-react-native/icons/car';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';

import type { DocumentType } from '../../../../src/records/document';
import type { ColorName } from '../../../theme/tokens';

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, { icon: LucideIcon; color: ColorName }> = {
  passport: { icon: BookUser, color: 'purple' },
  idCard: { icon: IdCard, color: 'primary' },
  drivingLicence: { icon: Car, color: 'rose' },
  residencePermit: { icon: House, color: 'warning' },
  insurance: { icon: ShieldPlus, color: 'success' },
  other: { icon: FileText, color: 'primary' },
};
