import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../mobile/components/AppText';
import { DirectionView } from '../../mobile/components/DirectionView';
import { Icon } from '../../mobile/components/Icon';
import { Touchable } from '../../mobile/components/Touchable';
import { layout } from '../../mobile/theme/layout';
import { palettes, radii } from '../../mobile/theme/tokens';
import { formatNumber } from '../../src/common/numberFormat';
import { formatAmount } from '../../src/spending/formatAmount';
import { appendDigit, deleteLastDigit } from '../../src/watch/amountKeypad';
import type { CaptureContent } from '../../src/watch/capture';
import { BackHeader } from '../components/BackHeader';
import { useLabels } from '../labels';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];
const KEY_GAP = 3;

interface SpendingScreenProps {
  amountMinor: number;
  currency: string;
  locale: string;
  onChange: (amountMinor: number) => void;
  onSave: (content: CaptureContent) => void;
  onBack: () => void;
}

export function SpendingScreen({
  amountMinor,
  currency,
  locale,
  onChange,
  onSave,
  onBack,
}: SpendingScreenProps) {
  const labels = useLabels();

  function renderDigitKey(digit: number) {
    return (
      <Touchable
        key={digit}
        onPress={() => onChange(appendDigit(amountMinor, digit))}
        style={styles.key}
      >
        <AppText variant="title" allowFontScaling={false}>
          {formatNumber(digit, locale)}
        </AppText>
      </Touchable>
    );
  }

  // A keypad keeps its order in right-to-left languages.
  return (
    <DirectionView direction="ltr" style={styles.screen}>
      <BackHeader onBack={onBack}>
        <AppText
          aria-live="polite"
          variant="figure"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={layout.shrink}
        >
          {formatAmount(amountMinor, currency, locale)}
        </AppText>
      </BackHeader>
      {DIGIT_ROWS.map((digits, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={[styles.row, styles.lastRow]}>
        <Touchable
          aria-label={labels.deleteDigit}
          onPress={() => onChange(deleteLastDigit(amountMinor))}
          style={styles.key}
        >
          <Icon icon={Delete} size={18} />
        </Touchable>
        {renderDigitKey(0)}
        <Touchable
          aria-label={labels.save}
          disabled={amountMinor === 0}
          onPress={() => onSave({ kind: 'transaction', amountMinor, currency })}
          style={[styles.key, styles.saveKey]}
        >
          <Icon icon={Check} color="onPrimary" size={20} />
        </Touchable>
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: KEY_GAP, paddingHorizontal: '10%', paddingVertical: '8%' },
  row: { flex: 1, flexDirection: 'row', gap: KEY_GAP },
  // A round screen is narrower here.
  lastRow: { paddingHorizontal: '11%' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palettes.dark.surfaceRaised,
  },
  saveKey: { backgroundColor: palettes.dark.primary },
});
