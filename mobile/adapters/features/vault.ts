import { createPhoneNotifications } from '../notifications';
import { PhoneDocumentCamera } from '../PhoneDocumentCamera';
import { createPhonePhotoLibrary } from '../photos';

export function createPhoneVaultAdapters() {
  return {
    DocumentCamera: PhoneDocumentCamera,
    notifications: createPhoneNotifications(),
    photoLibrary: createPhonePhotoLibrary(),
  };
}
