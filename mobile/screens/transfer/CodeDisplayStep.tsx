import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { formatDuration } from '../../../src/common/dateFormat';
import type { IssuedCode } from '../../../src/transfer/acceptReceiver';
import { encodeTransferCode } from '../../../src/transfer/transferCode';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { MonospaceText } from '../../components/secret/MonospaceText';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLocale } from '../../hooks/useLocale';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { layout } from '../../theme/layout';
import { palettes, sizes, spacing } from '../../theme/tokens';

/** Scanners expect dark modules on a light ground, whatever the theme. */
const { text: MODULE_COLOR, surface: GROUND_COLOR } = palettes.light;

/** Returns four lines, each of four groups of four characters. */
function formatCodeLines(codeText: string): string {
  return codeText.replace(/(.{4})(.{4})(.{4})(.{4})/g, '$1 $2 $3 $4\n').trimEnd();
}

function ExpiryCountdown({ expiresAtMs }: Pick<IssuedCode, 'expiresAtMs'>) {
  const { t } = useTranslation();
  const time = formatDuration(useRemainingSeconds(expiresAtMs), useLocale());
  return (
    <View style={[layout.row, layout.center]}>
      <Icon icon={Timer} size={18} />
      <AppText variant="label" color="textSecondary" style={[layout.shrink, styles.countdown]}>
        {t('transfer.expiresIn', { time })}
      </AppText>
    </View>
  );
}

export function CodeDisplayStep({ code, expiresAtMs }: IssuedCode) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeText = encodeTransferCode(code);
  useKeepAwake();
  return (
    <Screen
      title={t('transfer.codeTitle')}
      subtitle={t('transfer.codeMessage')}
      maxWidth={sizes.formColumn}
      onBack={navigation.goBack}
    >
      <View accessible role="img" aria-label={t('transfer.qrLabel')} style={layout.center}>
        <Panel style={styles.qrCode}>
          <QrCode value={codeText} size={208} color={MODULE_COLOR} backgroundColor={GROUND_COLOR} />
        </Panel>
      </View>
      <ExpiryCountdown expiresAtMs={expiresAtMs} />
      <Panel style={styles.textPanel}>
        <AppText variant="label" color="textSecondary" align="center">
          {t('transfer.orType')}
        </AppText>
        <MonospaceText align="center" style={styles.codeText}>
          {formatCodeLines(codeText)}
        </MonospaceText>
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  qrCode: { marginTop: spacing.sm, padding: spacing.xl, backgroundColor: GROUND_COLOR },
  countdown: { fontVariant: ['tabular-nums'] },
  textPanel: { marginTop: spacing.sm, gap: spacing.sm },
  codeText: { letterSpacing: 1, lineHeight: 28 },
});
