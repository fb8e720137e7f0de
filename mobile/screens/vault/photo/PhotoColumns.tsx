import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PHOTO_SIDES, type PhotoSide } from '../../../../src/records/document';
import { LabelledField } from '../../../components/form/FieldFrame';
import { layout } from '../../../theme/layout';
import { spacing } from '../../../theme/tokens';

/** The front and the back, side by side. A side that renders nothing has no label either. */
export function PhotoColumns({ renderSide }: { renderSide: (side: PhotoSide) => ReactNode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.columns}>
      {PHOTO_SIDES.map((side) => {
        const content = renderSide(side);
        return (
          <View key={side} style={layout.fill}>
            {content && (
              <LabelledField label={t(`photo.sides.${side}.label`)}>{content}</LabelledField>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: spacing.md } });
