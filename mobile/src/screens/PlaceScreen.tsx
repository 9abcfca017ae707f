import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { BandLayout } from '@/components/layout/BandLayout';
import { PlaceDetailSkeleton } from '@/components/places/detail/PlaceDetailSkeleton';
import { PlaceDetailView } from '@/components/places/detail/PlaceDetailView';
import { FailureNotice, FailureState } from '@/components/places/FailureNotice';
import { usePlace } from '@/hooks/usePlace';
import { parseCentreParams } from '@/navigation/centreParams';
import { useLinkParams } from '@/navigation/useLinkParams';
import { formatDateAndTime } from '@/translations/formatDate';

import { NotFoundScreen } from './NotFoundScreen';

export function PlaceScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLinkParams();
  const { place, savedAtMs, failure, reload } = usePlace(params.placeId);
  const retry = (): void => void reload();

  if (place === null) {
    return <NotFoundScreen />;
  }
  if (!place && failure) {
    return (
      <BandLayout title={t('common.tabs.places')} hasBackButton>
        <ScrollView>
          <FailureState failure={failure} onRetry={retry} />
        </ScrollView>
      </BandLayout>
    );
  }
  if (!place) {
    return <PlaceDetailSkeleton />;
  }

  const notice =
    failure === 'unreachable' ? (
      <Notice
        severity="warning"
        icon="cloud-offline"
        message={t('places.failure.savedCopy', { time: formatDateAndTime(t, savedAtMs) })}
      />
    ) : (
      failure && <FailureNotice failure={failure} onRetry={retry} />
    );
  return (
    <PlaceDetailView
      place={place}
      near={parseCentreParams('near', params)}
      notice={notice}
      reload={reload}
    />
  );
}
