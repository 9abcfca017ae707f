import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { RoundButton } from '@/components/common/RoundButton';
import { goBack, openSettings } from '@/navigation/navigate';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';

import { ScreenStatusBar } from './ScreenStatusBar';

interface BandLayoutProps extends PropsWithChildren {
  /** Text, or a control such as `BandMenuButton`. */
  title: ReactNode;
  /** A screen pushed on a stack has a back button; a tab's first screen has the settings button. */
  hasBackButton?: boolean;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  /** Floats on the band, below the title. Usually a `Card`. */
  bandContent?: ReactNode;
}

/** The brand band with its floating content, and the rounded sheet that holds `children`. */
export function BandLayout({
  title,
  hasBackButton = false,
  onBack = goBack,
  bandContent,
  children,
}: BandLayoutProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenStatusBar isOverDark />
      <View style={[styles.header, hasBackButton && styles.headerWithBackButton]}>
        {hasBackButton && (
          <RoundButton
            icon="chevron-back"
            label={t('common.back')}
            color={colors.onBand}
            onPress={onBack}
          />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText
              variant={hasBackButton ? 'heading' : 'title'}
              role="heading"
              color={colors.onBand}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {!hasBackButton && (
          <RoundButton
            icon="settings-outline"
            label={t('common.settings')}
            color={colors.onBand}
            onPress={openSettings}
          />
        )}
      </View>
      {bandContent && <View style={styles.bandContent}>{bandContent}</View>}
      {/* An edge-to-edge Android window does not shrink for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.sheet}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.band },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: 18,
    paddingRight: 6,
  },
  headerWithBackButton: { paddingLeft: 4 },
  title: { flex: 1 },
  bandContent: { gap: 10, paddingHorizontal: metrics.margin, paddingBottom: metrics.margin },
  sheet: {
    flex: 1,
    borderTopLeftRadius: metrics.sheetRadius,
    borderTopRightRadius: metrics.sheetRadius,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
}));
