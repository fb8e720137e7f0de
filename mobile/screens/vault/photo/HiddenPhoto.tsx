import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { PhotoSide } from '../../../../src/records/document';
import { Chip } from '../../../components/Chip';
import { Touchable } from '../../../components/Touchable';
import { layout } from '../../../theme/layout';
import { usePalette } from '../../../theme/theme';
import { radii } from '../../../theme/tokens';
import { CARD_ASPECT_RATIO } from '../card/CardArtwork';
import { PhotoViewer } from './PhotoViewer';

/** The outline of a generic document. It is not derived from the photo, so it reveals nothing. */
const PLACEHOLDER_SHAPES = {
  photoFront: [
    { x: 12, y: 12, width: 70, height: 7 },
    { x: 12, y: 29, width: 44, height: 59 },
    { x: 66, y: 33, width: 80, height: 7 },
    { x: 66, y: 55, width: 64, height: 7 },
    { x: 66, y: 77, width: 72, height: 7 },
  ],
  photoBack: [
    { x: 12, y: 12, width: 135, height: 18 },
    { x: 12, y: 69, width: 135, height: 7 },
    { x: 12, y: 81, width: 135, height: 7 },
  ],
};

/** Stands in for a photo, which is decrypted only after a tap. A lock hides it again. */
export function HiddenPhoto({ side, fileId }: { side: PhotoSide; fileId: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t(`photo.sides.${side}.show`)}
        onPress={() => setIsViewerOpen(true)}
        style={[
          layout.center,
          styles.tile,
          { backgroundColor: palette.surfaceRaised, borderColor: palette.border },
        ]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 159 100">
            {PLACEHOLDER_SHAPES[side].map((shape, index) => (
              <Rect key={index} {...shape} rx={3.5} fill={palette.primary} fillOpacity={0.16} />
            ))}
          </Svg>
        </View>
        <Chip icon={Eye} label={t('photo.show')} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          title={t(`photo.sides.${side}.label`)}
          fileId={fileId}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: CARD_ASPECT_RATIO, borderWidth: 1, borderRadius: radii.field },
});
