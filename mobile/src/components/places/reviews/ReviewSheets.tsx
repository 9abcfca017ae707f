import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ConfirmDeletionSheet } from '@/components/common/ConfirmDeletionSheet';
import { ModalSheet } from '@/components/common/ModalSheet';
import { PillButton } from '@/components/common/PillButton';
import { REPORT_REASONS, type PlaceDetail } from '@/core/places/types';
import { classifyFailure } from '@/query/failure';
import { useDeleteReview, useReportReview } from '@/query/reviews';
import { showToast } from '@/stores/toastStore';

import { FailureNotice } from '../FailureNotice';

interface SheetProps {
  place: PlaceDetail;
  onClose: () => void;
}

export function DeleteReviewSheet({ place, onClose }: SheetProps): ReactNode {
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

export function ReportReviewSheet({
  place,
  reviewId,
  onClose,
}: SheetProps & { reviewId: string }): ReactNode {
  const { t } = useTranslation();
  const report = useReportReview(place, reviewId);

  function finishReporting(): void {
    showToast({ message: t('places.reviews.report.done') });
    onClose();
  }

  return (
    <ModalSheet title={t('places.reviews.report.title')} onClose={onClose}>
      <AppText>{t('places.reviews.report.message')}</AppText>
      {report.isError && <FailureNotice failure={classifyFailure(report.error)} />}
      {REPORT_REASONS.map((reason) => (
        <PillButton
          key={reason}
          variant="tonal"
          label={t(`places.reviews.report.reasons.${reason}`)}
          isLoading={report.isPending && report.variables === reason}
          isDisabled={report.isPending}
          onPress={() => report.mutate(reason, { onSuccess: finishReporting })}
        />
      ))}
    </ModalSheet>
  );
}
