import Slider from '@react-native-community/slider';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CHARACTER_SET_NAMES,
  type CharacterSetName,
  generatePassword,
  type GeneratorOptions,
  MAX_GENERATED_LENGTH,
  MIN_GENERATED_LENGTH,
} from '../../../../src/vault/passwordGenerator';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DirectionView } from '../../../components/DirectionView';
import { IconButton } from '../../../components/IconButton';
import { Panel } from '../../../components/Panel';
import { SecretText } from '../../../components/secret/SecretText';
import { StrengthMeter } from '../../../components/secret/StrengthMeter';
import { Sheet } from '../../../components/sheet/Sheet';
import { SwitchIndicator } from '../../../components/SwitchRow';
import { Touchable } from '../../../components/Touchable';
import { useNumberFormatter } from '../../../hooks/useNumberFormatter';
import { createViewStateHook } from '../../../hooks/viewState';
import { useDirection } from '../../../state/direction';
import { useAdapters } from '../../../state/services';
import { layout } from '../../../theme/layout';
import { useAppTheme } from '../../../theme/theme';
import { sizes } from '../../../theme/tokens';

const SET_EXAMPLES = { uppercase: 'A–Z', lowercase: 'a–z', digits: '0–9', symbols: '!#$%' };

const useGeneratorOptions = createViewStateHook<GeneratorOptions>('vault.generator', {
  length: 20,
  setNames: CHARACTER_SET_NAMES,
});

interface GeneratorSheetProps {
  onAccept: (password: string) => void;
  onClose: () => void;
}

export function GeneratorSheet({ onAccept, onClose }: GeneratorSheetProps) {
  const { t } = useTranslation();
  const formatNumber = useNumberFormatter();
  const direction = useDirection();
  const { crypto } = useAdapters();
  const { palette, dark } = useAppTheme();
  const [options, setOptions] = useGeneratorOptions();
  const [password, setPassword] = useState(() => generatePassword(crypto, options));

  function regeneratePassword(changedOptions?: Partial<GeneratorOptions>) {
    const nextOptions = { ...options, ...changedOptions };
    setOptions(nextOptions);
    setPassword(generatePassword(crypto, nextOptions));
  }

  function acceptPassword() {
    onAccept(password);
    onClose();
  }

  function renderSetSwitch(setName: CharacterSetName) {
    const isOn = options.setNames.includes(setName);
    const setNames = isOn
      ? options.setNames.filter((name) => name !== setName)
      : [...options.setNames, setName];
    const label = t(`generator.sets.${setName}`);
    return (
      <Touchable
        key={setName}
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        disabled={setNames.length === 0}
        onPress={() => regeneratePassword({ setNames })}
        style={[layout.row, styles.option]}
      >
        <AppText style={layout.shrink}>{label}</AppText>
        <AppText variant="detail" color="textSecondary" style={styles.example}>
          {SET_EXAMPLES[setName]}
        </AppText>
        <SwitchIndicator isOn={isOn} />
      </Touchable>
    );
  }

  return (
    <Sheet
      title={t('generator.title')}
      onClose={onClose}
      footer={<Button label={t('generator.use')} onPress={acceptPassword} />}
    >
      <Panel style={[styles.preview, { backgroundColor: palette.background }]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <SecretText text={password} />
          </View>
          <IconButton
            icon={RefreshCw}
            color="primary"
            label={t('generator.regenerate')}
            onPress={regeneratePassword}
          />
        </View>
        <StrengthMeter password={password} />
      </Panel>
      <View>
        <View style={[layout.row, styles.option]}>
          <AppText>{t('generator.length')}</AppText>
          {/* In a browser, the slider follows the pointer only in a left-to-right layout. */}
          <DirectionView direction="ltr" style={layout.fill}>
            <Slider
              inverted={direction === 'rtl'}
              aria-label={t('generator.length')}
              aria-valuenow={options.length}
              minimumValue={MIN_GENERATED_LENGTH}
              maximumValue={MAX_GENERATED_LENGTH}
              step={1}
              value={options.length}
              onValueChange={(length) => regeneratePassword({ length: Math.round(length) })}
              minimumTrackTintColor={palette.primary}
              maximumTrackTintColor={palette.border}
              thumbTintColor={dark ? palette.thumb : palette.primary}
              style={styles.slider}
            />
          </DirectionView>
          <AppText variant="title" align="end" style={styles.length}>
            {formatNumber(options.length)}
          </AppText>
        </View>
        {CHARACTER_SET_NAMES.map(renderSetSwitch)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 4, paddingTop: 10 },
  option: { minHeight: 48, paddingHorizontal: 4 },
  example: { flexGrow: 1 },
  slider: { height: sizes.touchTarget },
  length: { minWidth: 24 },
});
