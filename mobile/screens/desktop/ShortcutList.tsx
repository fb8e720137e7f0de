import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type KeyboardShortcuts, SHORTCUT_NAMES } from '../../../src/ports/keyboardShortcuts';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { SectionHeader } from '../../components/SectionHeader';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

function KeyCap({ label }: { label: string }) {
  const { surfaceRaised, border } = usePalette();
  return (
    <View style={[styles.keyCap, { backgroundColor: surfaceRaised, borderColor: border }]}>
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </View>
  );
}

export function ShortcutList({ shortcuts }: { shortcuts: KeyboardShortcuts }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('shortcuts.title')} />
      <Panel>
        {SHORTCUT_NAMES.map((name) => (
          <View key={name} style={layout.row}>
            <AppText variant="rowTitle" style={layout.fill}>
              {t(`shortcuts.${name}`)}
            </AppText>
            {shortcuts.getKeyLabels(name).map((label) => (
              <KeyCap key={label} label={label} />
            ))}
          </View>
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  keyCap: {
    minWidth: 32,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderRadius: spacing.sm,
  },
});
