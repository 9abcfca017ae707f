import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { STAR_RATINGS } from '@/core/places/types';
import { useColors } from '@/theme/theme';

function getStarIcon(position: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (position <= roundedRating) {
    return 'star';
  }
  return position - 0.5 === roundedRating ? 'star-half' : 'star-outline';
}

/** Decorative: the element around it carries the label. */
export function Stars({ rating, size = 14 }: { rating: number; size?: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.stars}>
      {STAR_RATINGS.map((position) => (
        <Icon key={position} name={getStarIcon(position, rating)} size={size} color={colors.star} />
      ))}
    </View>
  );
}

interface StarInputProps {
  /** 0 before the rider has chosen. */
  rating: number;
  onChange: (rating: number) => void;
}

export function StarInput({ rating, onChange }: StarInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('places.reviews.rate')} style={styles.input}>
      {STAR_RATINGS.map((position) => (
        <Touchable
          key={position}
          role="radio"
          aria-checked={position === rating}
          aria-label={t('places.rating.stars', { count: position })}
          onPress={() => onChange(position)}
          style={styles.target}
        >
          <Icon name={getStarIcon(position, rating)} size={32} color={colors.star} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 1 },
  input: { flexDirection: 'row', justifyContent: 'center', gap: 4 },
  target: { alignItems: 'center', justifyContent: 'center' },
});
