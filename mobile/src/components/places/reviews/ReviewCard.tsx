import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Review } from '@/core/places/types';
import { getNowMs } from '@/services/clock';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';
import { joinDetails, joinPhrases } from '@/translations/joinText';

import { formatAge } from '../placeText';
import { Stars } from './Stars';

interface ReviewCardProps extends PropsWithChildren {
  review: Review;
  isOwn?: boolean;
  /** Icon buttons at the top right. */
  actions: ReactNode;
}

export function ReviewCard({ review, isOwn, actions, children }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const age = formatAge(t, Date.parse(review.updatedAt), getNowMs());
  const ownLabel = isOwn && t('places.reviews.yours');

  return (
    <View style={[styles.card, isOwn && styles.ownCard]}>
      <View style={styles.header}>
        <View
          accessible
          aria-label={joinPhrases(
            ownLabel,
            t('places.rating.stars', { count: review.rating }),
            age,
          )}
          style={styles.rating}
        >
          <Stars rating={review.rating} />
          <AppText variant="secondary">{joinDetails(ownLabel, age)}</AppText>
        </View>
        {actions}
      </View>
      {Boolean(review.comment) && (
        <AppText selectable style={styles.comment}>
          {review.comment}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingLeft: metrics.margin,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.background,
  },
  ownCard: { backgroundColor: colors.tint },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  rating: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
    paddingVertical: 12,
  },
  comment: { marginTop: -2, paddingRight: metrics.margin, paddingBottom: 12 },
}));
