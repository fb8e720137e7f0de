import CameraIcon from 'lucide-react-native/icons/camera';
import { type ComponentType, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Camera } from '../../../../src/ports/photos';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheet/Sheet';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useSessionAction } from '../../../hooks/useSessionAction';
import type { DocumentCameraProps } from '../../../state/documentCamera';
import { layout } from '../../../theme/layout';
import { applyOpacity, palettes, radii } from '../../../theme/tokens';
import { CARD_ASPECT_RATIO } from '../card/CardArtwork';

/** Taller than the guide, so that a passport page fits too. */
const VIEW_ASPECT_RATIO = 4 / 3;

interface CameraSheetProps {
  CameraView: ComponentType<DocumentCameraProps>;
  title: string;
  /** Called with the JPEG, or with null when the sheet is dismissed. */
  onResolve: (jpegBytes: Uint8Array | null) => void;
}

export function CameraSheet({ CameraView, title, onResolve }: CameraSheetProps) {
  const { t } = useTranslation();
  const camera = useRef<Camera>(null);
  const [isReady, setIsReady] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  useKeepAwake();

  const [capturePhoto, isCapturing] = useSessionAction(async () => {
    const result = await camera.current?.capturePhoto();
    if (result?.status === 'encoded') onResolve(result.jpegBytes);
    else setErrorMessage(t('photo.captureFailed'));
  });

  return (
    <Sheet
      title={title}
      onClose={() => onResolve(null)}
      footer={
        <>
          <Button
            icon={CameraIcon}
            label={t('photo.capture')}
            isDisabled={!isReady}
            isLoading={isCapturing}
            onPress={capturePhoto}
          />
          <Button variant="text" label={t('common.cancel')} onPress={() => onResolve(null)} />
        </>
      }
    >
      <View style={styles.viewfinder}>
        <CameraView
          ref={camera}
          aspectRatio={VIEW_ASPECT_RATIO}
          onReady={() => setIsReady(true)}
          onError={() => setErrorMessage(t('photo.cameraUnavailable'))}
        />
        <View style={[StyleSheet.absoluteFill, layout.center]}>
          <View style={styles.guide} />
        </View>
      </View>
      {errorMessage ? (
        <ErrorNotice message={errorMessage} />
      ) : (
        <AppText variant="detail" color="textSecondary" align="center">
          {t('photo.cameraHint')}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: VIEW_ASPECT_RATIO,
    borderRadius: radii.panel,
    overflow: 'hidden',
    backgroundColor: palettes.dark.shadow,
  },
  guide: {
    width: '86%',
    aspectRatio: CARD_ASPECT_RATIO,
    borderWidth: 2,
    borderRadius: radii.field,
    borderColor: palettes.dark.text,
    // The spread dims everything outside the guide.
    boxShadow: `0 0 0 200px ${applyOpacity(palettes.dark.shadow, 0.5)}`,
  },
});
