import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonRows } from '@/components/common/SkeletonRows';
import { ItineraryView } from '@/components/itinerary/ItineraryView';
import { BandLayout } from '@/components/layout/BandLayout';
import { useTimetable } from '@/hooks/useTimetable';
import { parseJourneyParams } from '@/navigation/journeyParams';
import { useLinkParams } from '@/navigation/useLinkParams';
import { useItineraries } from '@/query/itineraries';

import { NotFoundScreen } from './NotFoundScreen';

/** The link holds the journey, so the screen takes the Plan tab's cached result or plans again. */
export function ItineraryScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLinkParams();
  const journey = useMemo(() => parseJourneyParams(params), [params]);
  const { data: itineraries, isLoading } = useItineraries(useTimetable(), journey);
  const itinerary = itineraries?.find(({ id }) => id === params.itineraryId);

  if (isLoading) {
    return (
      <BandLayout title={t('common.tabs.plan')} hasBackButton>
        <SkeletonRows />
      </BandLayout>
    );
  }
  if (!journey || !itinerary) {
    return <NotFoundScreen />;
  }
  return <ItineraryView journey={journey} itinerary={itinerary} />;
}
