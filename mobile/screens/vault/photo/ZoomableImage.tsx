import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { MAX_ZOOM_SCALE } from '../../../../src/vault/zoom';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../theme/layout';
import { usePalette } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { useZoom } from './useZoom';

const BUTTON_ZOOM_FACTOR = 1.6;

/** Holds the zoom state apart from its children, so that a gesture does not re-render the image. */
function ZoomFrame({ aspectRatio, children }: PropsWithChildren<{ aspectRatio: number }>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { zoom, changeZoom, gesture, measureViewport } = useZoom(aspectRatio);
  const { scale, translateX, translateY } = zoom;
  return (
    <View style={[styles.frame, { backgroundColor: palette.background }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={measureViewport} style={layout.fill}>
          <View
            style={[styles.content, { transform: [{ translateX }, { translateY }, { scale }] }]}
          >
            {children}
          </View>
        </View>
      </GestureDetector>
      <View style={[layout.row, styles.buttons]}>
        <IconButton
          icon={ZoomOut}
          variant="outlined"
          label={t('photo.zoomOut')}
          isDisabled={scale === 1}
          onPress={() => changeZoom({ scaleChange: 1 / BUTTON_ZOOM_FACTOR })}
        />
        <IconButton
          icon={ZoomIn}
          variant="outlined"
          label={t('photo.zoomIn')}
          isDisabled={scale === MAX_ZOOM_SCALE}
          onPress={() => changeZoom({ scaleChange: BUTTON_ZOOM_FACTOR })}
        />
      </View>
    </View>
  );
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <ZoomFrame aspectRatio={aspectRatio}>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={label}
        // The default policy would write the decrypted image to a disk cache.
        cachePolicy="none"
        allowDownscaling={false}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={onError}
        style={layout.fill}
      />
    </ZoomFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radii.panel, overflow: 'hidden' },
  // Pointer events would let a browser drag or copy the image out of the book.
  content: { flex: 1, pointerEvents: 'none' },
  buttons: { position: 'absolute', end: spacing.md, bottom: spacing.md },
});
