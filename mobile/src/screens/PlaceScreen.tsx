import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { BandLayout } from '@/components/layout/BandLayout';
import { PlaceDetailSkeleton } from '@/components/places/detail/PlaceDetailSkeleton';
import { PlaceDetailView } from '@/components/places/detail/PlaceDetailView';
import { FailureNotice, FailureState } from '@/components/places/FailureNotice';
import { getDistanceM } from '@/core/geo';
import { usePlace } from '@/hooks/usePlace';
import { parseCentreParams } from '@/navigation/centreParams';
import { useLinkParams } from '@/navigation/useLinkParams';
import { formatDateAndTime } from '@/translations/formatDate';

import { NotFoundScreen } from './NotFoundScreen';

/** A search centre closer than this is the place itself, so no route can start from it. */
const MIN_ORIGIN_DISTANCE_M = 10;

export function PlaceScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLinkParams();
  const { place, savedAtMs, failure, reloadPlace } = usePlace(params.placeId);
  const retryRequest = (): void => void reloadPlace();

  if (place === null) {
    return <NotFoundScreen />;
  }
  if (!place && failure) {
    return (
      <BandLayout title={t('common.tabs.places')} hasBackButton>
        <ScrollView>
          <FailureState failure={failure} onRetry={retryRequest} />
        </ScrollView>
      </BandLayout>
    );
  }
  if (!place) {
    return <PlaceDetailSkeleton />;
  }

  const near = parseCentreParams('near', params);
  const notice =
    failure === 'unreachable' ? (
      <Notice
        severity="warning"
        icon="cloud-offline"
        message={t('places.failure.savedCopy', { time: formatDateAndTime(t, savedAtMs) })}
      />
    ) : (
      failure && <FailureNotice failure={failure} onRetry={retryRequest} />
    );
  return (
    <PlaceDetailView
      place={place}
      near={near && getDistanceM(near, place) >= MIN_ORIGIN_DISTANCE_M ? near : null}
      notice={notice}
      onRefresh={reloadPlace}
    />
  );
}
