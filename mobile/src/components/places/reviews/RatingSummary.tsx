import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { STAR_RATINGS, type PlaceDetail } from '@/core/places/types';
import { createThemedStyles, useColors } from '@/theme/theme';

import { describeRating } from '../placeText';
import { Stars } from './Stars';

/** The mean rating beside the share of each number of stars. Empty for an unrated place. */
export function RatingSummary({ place }: { place: PlaceDetail }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  if (place.rating === null) {
    return null;
  }
  return (
    <View accessible aria-label={describeRating(t, place)} style={styles.summary}>
      <View style={styles.mean}>
        <AppText variant="title" maxFontSizeMultiplier={1.3} style={styles.figure}>
          {place.rating.toFixed(1)}
        </AppText>
        <Stars rating={place.rating} />
        <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
          {t('places.rating.count', { count: place.ratingCount })}
        </AppText>
      </View>
      <View style={styles.bars}>
        {STAR_RATINGS.map((stars, index) => (
          <View key={stars} style={styles.barRow}>
            <AppText
              variant="caption"
              color={colors.secondaryText}
              maxFontSizeMultiplier={1.3}
              style={styles.barLabel}
            >
              {stars}
            </AppText>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * place.starCounts[index]) / place.ratingCount}%` },
                ]}
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 22, paddingHorizontal: 4 },
  mean: { alignItems: 'center', gap: 2 },
  figure: { fontSize: 38, lineHeight: 44 },
  bars: { flex: 1, flexDirection: 'column-reverse', gap: 2 },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  barLabel: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.field },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.star },
}));
