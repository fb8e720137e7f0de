import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { TaskProgress } from '../../../src/backup/task';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Glow } from '../../components/Glow';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/scaffold/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';

interface ProgressScreenProps {
  progress: TaskProgress;
  onCancel: () => void;
}

export function ProgressScreen({ progress: { stage, fraction }, onCancel }: ProgressScreenProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const title = t(`backup.stages.${stage}`);
  const percent = fraction === null ? undefined : Math.floor(fraction * 100);
  useKeepAwake();
  useAnnouncement(title);

  return (
    <Screen
      maxWidth={sizes.formColumn}
      footer={<Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />}
    >
      <View style={[layout.center, styles.content]}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[layout.center, styles.ring]}
        >
          <Glow opacity={0.2} style={styles.glow} />
          <ProgressRing fraction={fraction ?? 0} size={148} strokeWidth={8}>
            {percent === undefined ? (
              <ActivityIndicator aria-hidden size="large" color={palette.primary} />
            ) : (
              <AppText variant="display" maxFontSizeMultiplier={1.2}>
                {t('backup.percent', { percent })}
              </AppText>
            )}
          </ProgressRing>
        </View>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('backup.keepOpen')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  ring: { marginBottom: spacing.lg },
  glow: { width: 280, height: 280 },
});
