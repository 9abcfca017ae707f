import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { RoundButton } from '@/components/common/RoundButton';
import type { PlaceDetail } from '@/core/places/types';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';

import { DeleteReviewSheet } from './DeleteReviewSheet';
import { RatingSummary } from './RatingSummary';
import { ReportReviewSheet } from './ReportReviewSheet';
import { ReviewCard } from './ReviewCard';
import { ReviewForm } from './ReviewForm';
import { StarInput } from './Stars';

const INITIAL_COMMENT_COUNT = 5;

type OpenSheet =
  { kind: 'form'; rating: number } | { kind: 'delete' } | { kind: 'report'; reviewId: string };

/** The ratings, the rider's own review or an invitation to write one, and other riders' comments. */
export function Reviews({ place }: { place: PlaceDetail }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const { ownReview, reviews } = place;
  const shownReviews = isExpanded ? reviews : reviews.slice(0, INITIAL_COMMENT_COUNT);
  const closeSheet = (): void => setSheet(null);

  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        {t('places.reviews.title')}
      </AppText>
      <RatingSummary place={place} />
      {ownReview ? (
        <ReviewCard
          isOwn
          review={ownReview}
          actions={
            <>
              <RoundButton
                icon="create-outline"
                label={t('places.reviews.edit')}
                onPress={() => setSheet({ kind: 'form', rating: ownReview.rating })}
              />
              <RoundButton
                icon="trash-outline"
                label={t('places.reviews.delete')}
                onPress={() => setSheet({ kind: 'delete' })}
              />
            </>
          }
        >
          {ownReview.isHidden && (
            <AppText variant="secondary" color={colors.danger} style={styles.hiddenNote}>
              {t('places.reviews.hidden')}
            </AppText>
          )}
        </ReviewCard>
      ) : (
        <View style={styles.invitation}>
          <AppText variant="label">{t('places.reviews.rate')}</AppText>
          <AppText variant="secondary" style={styles.centred}>
            {t(place.ratingCount === 0 ? 'places.reviews.inviteFirst' : 'places.reviews.invite')}
          </AppText>
          <StarInput rating={0} onChange={(rating) => setSheet({ kind: 'form', rating })} />
        </View>
      )}
      {shownReviews.map((review) => (
        <ReviewCard
          key={review.id}
          review={review}
          actions={
            <RoundButton
              icon="ellipsis-horizontal"
              label={t('places.reviews.report.title')}
              color={colors.secondaryText}
              onPress={() => setSheet({ kind: 'report', reviewId: review.id })}
            />
          }
        />
      ))}
      {shownReviews.length < reviews.length && (
        <PillButton
          variant="text"
          label={t('places.reviews.showAll', { count: reviews.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {sheet?.kind === 'form' && (
        <ReviewForm place={place} initialRating={sheet.rating} onClose={closeSheet} />
      )}
      {sheet?.kind === 'delete' && <DeleteReviewSheet place={place} onClose={closeSheet} />}
      {sheet?.kind === 'report' && (
        <ReportReviewSheet place={place} reviewId={sheet.reviewId} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 10, paddingHorizontal: 16 },
  invitation: {
    alignItems: 'center',
    gap: 2,
    padding: metrics.margin,
    paddingBottom: 8,
    borderRadius: metrics.cardRadius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  centred: { textAlign: 'center' },
  hiddenNote: { paddingRight: metrics.margin, paddingBottom: 12 },
}));
