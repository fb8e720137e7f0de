import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ScreenBackground } from '../Glow';
import { IconButton } from '../IconButton';
import { BottomBar, useBottomInset } from './BottomBar';

export interface ScreenProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Fills the header between the back button and `actions`. */
  headerContent?: ReactNode;
  actions?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  maxWidth?: number;
  /** False when `children` hold a virtualised list, which scrolls itself. */
  isScrollable?: boolean;
}

/** The frame of every screen outside the tabs: safe areas, header, scrolling and keyboard. */
export function Screen({
  title,
  subtitle,
  onBack,
  headerContent,
  actions,
  footer,
  maxWidth = sizes.readingColumn,
  isScrollable = true,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const columnStyle = [styles.column, { maxWidth }];

  const content = (
    <>
      {title ? (
        <AppText role="heading" variant="display">
          {title}
        </AppText>
      ) : null}
      {subtitle ? <AppText color="textSecondary">{subtitle}</AppText> : null}
      {children}
    </>
  );

  return (
    <ScreenBackground>
      <SafeAreaView edges={['top', 'left', 'right']} style={layout.fill}>
        {(onBack ?? headerContent ?? actions) && (
          <View style={[columnStyle, layout.row, styles.header]}>
            {onBack && (
              <IconButton
                icon={ChevronLeft}
                variant="outlined"
                label={t('common.back')}
                onPress={onBack}
              />
            )}
            <View style={[layout.row, layout.fill]}>{headerContent}</View>
            {actions}
          </View>
        )}
        {isScrollable ? (
          <KeyboardAwareScrollView
            tabIndex={0}
            // Leaves room for the footer, or for the button under the focused field.
            bottomOffset={Math.max(footerHeight, sizes.control) + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              columnStyle,
              styles.content,
              { paddingBottom: footer ? spacing.lg : bottomInset },
            ]}
          >
            {content}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[columnStyle, styles.content, layout.fill]}>{content}</View>
        )}
        {footer && (
          <KeyboardStickyView
            offset={{ opened: bottomInset - spacing.sm }}
            style={{ backgroundColor: palette.background }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <BottomBar style={[columnStyle, styles.footer]}>{footer}</BottomBar>
          </KeyboardStickyView>
        )}
      </SafeAreaView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', paddingHorizontal: spacing.lg },
  header: {
    minHeight: sizes.touchTarget + spacing.md + spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.md },
  footer: { gap: 10, paddingTop: spacing.sm },
});
