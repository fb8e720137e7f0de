import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { TaskProgress } from '../../../src/backup/task';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Glow } from '../../components/Glow';
import { Logo } from '../../components/Logo';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/scaffold/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';

const RING = { size: 148, strokeWidth: 8 };

function IndeterminateRing() {
  const angle = useSharedValue(0);
  useEffect(
    () => angle.set(withRepeat(withTiming(360, { duration: 1_400, easing: Easing.linear }), -1)),
    [angle],
  );
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return (
    <>
      <Animated.View style={rotation}>
        <ProgressRing fraction={0.2} {...RING} />
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, layout.center]}>
        <Logo size={64} />
      </View>
    </>
  );
}

interface ProgressScreenProps {
  progress: TaskProgress;
  onCancel: () => void;
}

export function ProgressScreen({ progress: { stage, fraction }, onCancel }: ProgressScreenProps) {
  const { t } = useTranslation();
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
          {fraction === null ? (
            <IndeterminateRing />
          ) : (
            <ProgressRing fraction={fraction} {...RING}>
              <AppText variant="display" maxFontSizeMultiplier={1.2}>
                {t('backup.percent', { percent })}
              </AppText>
            </ProgressRing>
          )}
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
