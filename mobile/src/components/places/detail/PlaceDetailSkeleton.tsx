import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingHeader } from '@/components/layout/FloatingHeader';
import { ScreenStatusBar } from '@/components/layout/ScreenStatusBar';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { useCoverHeight } from './PlaceDetailView';

/** The outline of `PlaceDetailView`. */
export function PlaceDetailSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const coverHeight = useCoverHeight();
  return (
    <View style={styles.screen}>
      <ScreenStatusBar />
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.sheet, { marginTop: coverHeight - metrics.sheetRadius }]}
      >
        <View style={[styles.line, styles.title]} />
        <View style={styles.line} />
        <View style={styles.line} />
        <View style={styles.actions}>
          {range(4).map((index) => (
            <View key={index} style={styles.action} />
          ))}
        </View>
      </View>
      <FloatingHeader />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.field },
  sheet: {
    flex: 1,
    gap: 12,
    paddingHorizontal: 16,
    paddingTop: 22,
    borderTopLeftRadius: metrics.sheetRadius,
    borderTopRightRadius: metrics.sheetRadius,
    backgroundColor: colors.card,
  },
  line: { width: '45%', height: 12, borderRadius: 8, backgroundColor: colors.field },
  title: { width: '70%', height: 22 },
  actions: { flexDirection: 'row', gap: 7, marginTop: 8 },
  action: { flex: 1, height: 58, borderRadius: 14, backgroundColor: colors.field },
}));
