import ImagePlus from 'lucide-react-native/icons/image-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoSide } from '../../../../src/records/document';
import type { RecordContent } from '../../../../src/records/record';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useAdapters } from '../../../state/services';
import { layout } from '../../../theme/layout';
import { usePalette } from '../../../theme/theme';
import { applyOpacity, radii, spacing } from '../../../theme/tokens';
import { CARD_ASPECT_RATIO } from '../card/CardArtwork';
import { HiddenPhoto } from './HiddenPhoto';
import { PhotoColumns } from './PhotoColumns';
import { usePhotoCleanupOnUnmount } from './usePhotoCleanup';
import { usePhotoImport } from './usePhotoImport';

function AddPhotoButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.surface,
    borderColor: applyOpacity(palette.primary, 0.5),
  };
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[layout.center, styles.addButton, colors]}
    >
      <Icon icon={ImagePlus} color="primary" size={24} />
      <AppText variant="labelStrong" color="primary" align="center" maxFontSizeMultiplier={1.3}>
        {t('photo.add')}
      </AppText>
    </Touchable>
  );
}

interface PhotoFieldProps {
  side: PhotoSide;
  fileId: string | null | undefined;
  canImport: boolean;
  onChange: (fileId: string | null) => void;
}

function PhotoField({ side, fileId, canImport, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const label = t(`photo.sides.${side}.${fileId ? 'replace' : 'add'}`);
  const importPhoto = usePhotoImport(label, onChange);
  if (!fileId) return <AddPhotoButton label={label} onPress={importPhoto} />;
  return (
    <>
      <HiddenPhoto side={side} fileId={fileId} />
      <View style={[layout.row, layout.center]}>
        {canImport && (
          <IconButton icon={RefreshCw} variant="outlined" label={label} onPress={importPhoto} />
        )}
        <IconButton
          icon={Trash}
          variant="outlined"
          label={t(`photo.sides.${side}.remove`)}
          onPress={() => onChange(null)}
        />
      </View>
    </>
  );
}

/** The form holds file ids only. A photo is encrypted when it is added, so a draft keeps it. */
export function PhotoFields({ form }: { form: UseFormReturn<RecordContent<'document'>> }) {
  const { DocumentCamera, photoLibrary } = useAdapters();
  const canImport = Boolean(DocumentCamera ?? photoLibrary);
  const values = useWatch({ control: form.control });
  usePhotoCleanupOnUnmount();

  function renderSide(side: PhotoSide) {
    if (!canImport && !values[side]) return null;
    return (
      <PhotoField
        side={side}
        fileId={values[side]}
        canImport={canImport}
        onChange={(fileId) => form.setValue(side, fileId)}
      />
    );
  }

  return <PhotoColumns renderSide={renderSide} />;
}

const styles = StyleSheet.create({
  addButton: {
    aspectRatio: CARD_ASPECT_RATIO,
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.field,
  },
});
