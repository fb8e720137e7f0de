import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readPhotoUri } from '../../../../src/vault/photoFiles';
import { Button } from '../../../components/Button';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/sheet/Sheet';
import { useSession } from '../../../state/services';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  title: string;
  fileId: string;
  onClose: () => void;
}

function DecryptedPhoto({ title, fileId }: Omit<PhotoViewerProps, 'onClose'>) {
  const { t } = useTranslation();
  const session = useSession();
  /** Undefined while loading, and null when the photo cannot be shown. */
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    readPhotoUri(session, fileId).then(setUri, () => setUri(null));
  }, [session, fileId]);

  if (uri === undefined) return <LoadingState />;
  if (uri === null)
    return (
      <EmptyState
        icon={ImageOff}
        color="warning"
        title={t('photo.damagedTitle')}
        message={t('photo.damagedMessage')}
      />
    );
  return <ZoomableImage uri={uri} label={title} onError={() => setUri(null)} />;
}

export function PhotoViewer({ title, fileId, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isFullScreen
      title={title}
      footer={<Button variant="outlined" label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <DecryptedPhoto title={title} fileId={fileId} />
    </Sheet>
  );
}
