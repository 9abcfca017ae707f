import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/common/ModalSheet';
import { PillButton } from '@/components/common/PillButton';
import { REPORT_REASONS, type PlaceDetail } from '@/core/places/types';
import { classifyFailure } from '@/query/failure';
import { useReportReview } from '@/query/reviews';
import { showToast } from '@/stores/toastStore';

import { FailureNotice } from '../FailureNotice';

interface ReportReviewSheetProps {
  place: PlaceDetail;
  reviewId: string;
  onClose: () => void;
}

export function ReportReviewSheet({ place, reviewId, onClose }: ReportReviewSheetProps): ReactNode {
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
