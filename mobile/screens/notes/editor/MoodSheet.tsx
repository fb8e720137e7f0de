import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mood } from '../../../../src/records/note';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/sheet/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useAdapters } from '../../../state/services';
import { layout } from '../../../theme/layout';
import { usePalette } from '../../../theme/theme';
import { applyOpacity, radii, spacing } from '../../../theme/tokens';
import { MOOD_APPEARANCES, MOODS_BEST_FIRST } from '../moods';

interface MoodSheetProps {
  mood: Mood | null;
  onChange: (mood: Mood | null) => void;
  onClose: () => void;
}

export function MoodSheet({ mood, onChange, onClose }: MoodSheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { haptics } = useAdapters();

  function selectMood(nextMood: Mood | null) {
    haptics?.playFeedback('selection');
    onChange(nextMood);
    onClose();
  }

  return (
    <Sheet title={t('mood.title')} onClose={onClose}>
      <View style={styles.options}>
        {MOODS_BEST_FIRST.map((option) => {
          const { icon, color } = MOOD_APPEARANCES[option];
          const backgroundColor = applyOpacity(palette[color]);
          const borderColor = option === mood ? palette[color] : 'transparent';
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === mood}
              onPress={() => selectMood(option)}
              style={[layout.center, styles.option, { backgroundColor, borderColor }]}
            >
              <Icon icon={icon} color={color} size={32} />
              <AppText variant="caption" color={color}>
                {t(`mood.${option}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {mood && <Button variant="text" label={t('mood.remove')} onPress={() => selectMood(null)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.sm },
  option: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.panel,
  },
});
