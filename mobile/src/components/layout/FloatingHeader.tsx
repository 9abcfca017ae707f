import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/common/RoundButton';
import { goBack } from '@/navigation/navigate';
import { metrics } from '@/theme/metrics';

const VERTICAL_MARGIN = 8;

export const FLOATING_HEADER_HEIGHT = metrics.touchTarget + 2 * VERTICAL_MARGIN;

interface FloatingHeaderProps extends PropsWithChildren {
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** A back button, and `children` as buttons at the right, over a map or photo. */
export function FloatingHeader({ onBack = goBack, children }: FloatingHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { top: insets.top + VERTICAL_MARGIN }]}>
      <RoundButton
        variant="floating"
        icon="chevron-back"
        label={t('common.back')}
        onPress={onBack}
      />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: metrics.margin,
    right: metrics.margin,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: 10 },
});
