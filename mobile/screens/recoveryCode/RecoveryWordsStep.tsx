import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DirectionView } from '../../components/DirectionView';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Screen, type ScreenProps } from '../../components/scaffold/Screen';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';

const WORDS_PER_COLUMN = 12;

interface RecoveryWordsStepProps extends Pick<ScreenProps, 'headerContent' | 'onBack'> {
  words: string[];
  onContinue: () => void;
}

function WordColumn({ words, startIndex }: { words: string[]; startIndex: number }) {
  const { t } = useTranslation();
  const formatNumber = useNumberFormatter();
  return (
    <View style={styles.column}>
      {words.slice(startIndex, startIndex + WORDS_PER_COLUMN).map((word, index) => {
        const position = startIndex + index + 1;
        return (
          <View
            key={position}
            accessible
            role="group"
            aria-label={t('recoveryCode.numberedWord', { position, word })}
            style={[layout.row, layout.stack]}
          >
            <AppText variant="caption" color="textSecondary" align="end" style={styles.position}>
              {formatNumber(position)}
            </AppText>
            <AppText variant="secret">{word}</AppText>
          </View>
        );
      })}
    </View>
  );
}

export function RecoveryWordsStep({ words, onContinue, ...screenProps }: RecoveryWordsStepProps) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screenProps}
      title={t('recoveryCode.title')}
      subtitle={t('recoveryCode.message')}
      maxWidth={sizes.formColumn}
    >
      <Panel>
        <DirectionView direction="ltr" style={styles.columns}>
          <WordColumn words={words} startIndex={0} />
          <WordColumn words={words} startIndex={WORDS_PER_COLUMN} />
        </DirectionView>
      </Panel>
      <Notice icon={PencilLine} message={t('recoveryCode.advice')} />
      {/* Not a fixed footer: on a short screen that would hide the last words. */}
      <View style={styles.action}>
        <Button label={t('recoveryCode.written')} onPress={onContinue} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: 'auto' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, gap: 9 },
  position: { minWidth: 18 },
});
