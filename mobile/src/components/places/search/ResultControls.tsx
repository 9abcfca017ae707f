import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import {
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  RADIUS_STEP_M,
  updateSettings,
  useSettingsStore,
} from '@/stores/settingsStore';
import { metrics } from '@/theme/metrics';
import { useColors } from '@/theme/theme';
import { formatDistance } from '@/translations/format';

export type ResultLayout = 'list' | 'map';

interface ResultControlsProps {
  /** Null while it is unknown. */
  totalCount: number | null;
  isSearching: boolean;
  layout: ResultLayout;
  onLayoutChange: (layout: ResultLayout) => void;
}

/** The number of results, the list or map switch, and the radius slider. */
export function ResultControls({
  totalCount,
  isSearching,
  layout,
  onLayoutChange,
}: ResultControlsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const radiusM = useSettingsStore((settings) => settings.radiusM);
  const radius = formatDistance(t, radiusM);
  const pendingText = isSearching ? t('places.results.searching') : t('common.tabs.places');

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.fill}>
          <AppText variant="heading" maxFontSizeMultiplier={1.4}>
            {totalCount === null ? pendingText : t('places.results.count', { count: totalCount })}
          </AppText>
          <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
            {t('places.results.within', { radius })}
          </AppText>
        </View>
        <SegmentedControl
          segments={[
            { value: 'list', label: t('places.results.list'), icon: 'list' },
            { value: 'map', label: t('places.results.map'), icon: 'map-outline' },
          ]}
          value={layout}
          onChange={onLayoutChange}
          style={styles.switch}
        />
      </View>
      <View style={styles.row}>
        <LimitLabel distanceM={MIN_RADIUS_M} />
        <Slider
          accessibilityLabel={t('places.results.radius')}
          accessibilityValue={{ text: radius }}
          minimumValue={MIN_RADIUS_M}
          maximumValue={MAX_RADIUS_M}
          step={RADIUS_STEP_M}
          value={radiusM}
          onValueChange={(value) => updateSettings({ radiusM: Math.round(value) })}
          tapToSeek
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.brand}
          style={styles.slider}
        />
        <LimitLabel distanceM={MAX_RADIUS_M} />
      </View>
    </View>
  );
}

function LimitLabel({ distanceM }: { distanceM: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <AppText variant="caption" color={colors.secondaryText} maxFontSizeMultiplier={1.4} aria-hidden>
      {formatDistance(t, distanceM)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: metrics.margin + 4, paddingRight: metrics.margin },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  switch: { width: 100 },
  slider: { flex: 1, height: metrics.touchTarget },
});
