import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/common/ModalSheet';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { MAX_COMMENT_LENGTH, type PlaceDetail } from '@/core/places/types';
import { classifyFailure } from '@/query/failure';
import { useSaveReview } from '@/query/reviews';
import { showToast } from '@/stores/toastStore';
import { FONT_FAMILY, typography } from '@/theme/metrics';
import { createThemedStyles, useColors, useIsDarkTheme } from '@/theme/theme';

import { StarInput } from './Stars';

const RATING_NAME_KEYS = ['poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

interface ReviewFormProps {
  place: PlaceDetail;
  /** 1 to 5. */
  initialRating: number;
  onClose: () => void;
}

/** Writes or edits the rider's review. It closes only once the server has it, or on request. */
export function ReviewForm({ place, initialRating, onClose }: ReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const styles = useStyles();
  const savedComment = place.ownReview?.comment ?? '';
  const [rating, setRating] = useState(initialRating);
  const [comment, setComment] = useState(savedComment);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submission = useSaveReview(place);

  function requestClose(): void {
    if (comment.trim() === savedComment) {
      return onClose();
    }
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  function finishSaving(): void {
    showToast({ message: t('places.reviews.form.saved') });
    onClose();
  }

  if (isConfirmingDiscard) {
    const keepEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <ModalSheet title={t('places.reviews.form.discardQuestion')} onClose={keepEditing}>
        <PillButton label={t('places.reviews.form.keepEditing')} onPress={keepEditing} />
        <PillButton variant="tonal" label={t('places.reviews.form.discard')} onPress={onClose} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title={t('places.reviews.yours')} onClose={requestClose}>
      <View>
        <StarInput rating={rating} onChange={setRating} />
        <AppText variant="label" style={styles.ratingName}>
          {t(`places.reviews.form.ratingNames.${RATING_NAME_KEYS[rating - 1]}`)}
        </AppText>
      </View>
      <View style={styles.field}>
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {t('places.reviews.form.comment')}
          </AppText>
          <AppText variant="secondary">{`${comment.length}/${MAX_COMMENT_LENGTH}`}</AppText>
        </View>
        <TextInput
          multiline
          aria-label={t('places.reviews.form.comment')}
          placeholder={t('places.reviews.form.placeholder')}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDarkTheme ? 'dark' : 'light'}
          maxLength={MAX_COMMENT_LENGTH}
          maxFontSizeMultiplier={2}
          readOnly={submission.isPending}
          value={comment}
          onChangeText={setComment}
          style={styles.input}
        />
        <AppText variant="secondary">{t('places.reviews.form.privacy')}</AppText>
      </View>
      {submission.isError && (
        <Notice
          severity="error"
          message={t('places.reviews.form.notPosted', {
            reason: t(`places.failure.${classifyFailure(submission.error)}`),
          })}
        />
      )}
      <PillButton
        label={t('places.reviews.form.submit')}
        isLoading={submission.isPending}
        onPress={() =>
          submission.mutate(
            { rating, comment: comment.trim() || null },
            { onSuccess: finishSaving },
          )
        }
      />
    </ModalSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ratingName: { textAlign: 'center' },
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  label: { flex: 1 },
  input: {
    ...typography.body,
    minHeight: 104,
    maxHeight: 160,
    padding: 12,
    borderRadius: 12,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
