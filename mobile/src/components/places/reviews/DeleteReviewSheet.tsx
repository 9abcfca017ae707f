import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDeletionSheet } from '@/components/common/ConfirmDeletionSheet';
import type { PlaceDetail } from '@/core/places/types';
import { classifyFailure } from '@/query/failure';
import { useDeleteReview } from '@/query/reviews';
import { showToast } from '@/stores/toastStore';

import { FailureNotice } from '../FailureNotice';

interface DeleteReviewSheetProps {
  place: PlaceDetail;
  onClose: () => void;
}

export function DeleteReviewSheet({ place, onClose }: DeleteReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteReview(place);

  function finishDeleting(): void {
    showToast({ message: t('places.reviews.deletion.done') });
    onClose();
  }

  return (
    <ConfirmDeletionSheet
      title={t('places.reviews.deletion.title')}
      message={t('places.reviews.deletion.message')}
      confirmLabel={t('places.reviews.deletion.confirm')}
      isDeleting={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: finishDeleting })}
      onClose={onClose}
    >
      {deletion.isError && <FailureNotice failure={classifyFailure(deletion.error)} />}
    </ConfirmDeletionSheet>
  );
}
