import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { ensurePermission } from '../../../../src/session/ensurePermission';
import { storePhoto } from '../../../../src/vault/photoFiles';
import { useSessionAction } from '../../../hooks/useSessionAction';
import { usePrompts } from '../../../state/prompts';
import { useAdapters, useSession } from '../../../state/services';
import { useToasts } from '../../../state/toasts';
import { CameraSheet } from './CameraSheet';

/** Gets a photo from the camera or the library, encrypts it, and passes its file id to `onStored`. */
export function usePhotoImport(title: string, onStored: (fileId: string) => void): () => void {
  const { t } = useTranslation();
  const { DocumentCamera, permissions, photoLibrary } = useAdapters();
  const session = useSession();
  const { promptDecision, promptMenu, showSheet } = usePrompts();
  const { showToast } = useToasts();
  const { autoLock } = session.device;

  async function ensureCameraAccess(): Promise<boolean> {
    if (!permissions) return true;
    const outcome = await ensurePermission(autoLock, permissions, 'camera');
    if (outcome !== 'denied') return outcome === 'granted';
    const decision = await promptDecision({
      title: t('photo.cameraDeniedTitle'),
      message: t('photo.cameraDeniedMessage'),
      actions: [{ value: 'openSettings', label: t('vault.openSettings') }],
    });
    if (decision) await permissions.openSettings();
    return false;
  }

  async function capturePhoto(): Promise<Uint8Array | null> {
    if (!DocumentCamera || !(await ensureCameraAccess())) return null;
    return showSheet((resolve) => (
      <CameraSheet CameraView={DocumentCamera} title={title} onResolve={resolve} />
    ));
  }

  async function pickPhoto(): Promise<Uint8Array | null> {
    if (!photoLibrary) return null;
    const { status, value } = await autoLock.runWithAutoLockSuspended(() =>
      photoLibrary.pickPhoto(),
    );
    if (status === 'locked') return null;
    if (value.status === 'unreadable') showToast({ message: t('photo.unreadable'), tone: 'error' });
    return value.status === 'encoded' ? value.jpegBytes : null;
  }

  async function requestPhoto(): Promise<Uint8Array | null> {
    if (!DocumentCamera) return pickPhoto();
    if (!photoLibrary) return capturePhoto();
    const getPhoto = await promptMenu({
      title,
      items: [
        { value: capturePhoto, label: t('photo.useCamera'), icon: Camera },
        { value: pickPhoto, label: t('photo.useLibrary'), icon: Images, color: 'purple' },
      ],
    });
    return getPhoto && getPhoto();
  }

  const [importPhoto] = useSessionAction(async () => {
    const jpegBytes = await requestPhoto();
    if (jpegBytes) onStored(await storePhoto(session, jpegBytes));
  });

  return importPhoto;
}
