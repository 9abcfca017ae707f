import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import { isRideLeg, type Journey } from '@/core/journey';
import type { Itinerary } from '@/core/planner/types';
import { isDeviceInOtherTimeZone } from '@/core/time';
import { useNowMs } from '@/hooks/useNowMs';
import { openItinerary } from '@/navigation/navigate';

import { ITINERARY_CARD_HEIGHT, ItineraryCard } from './ItineraryCard';

interface ItineraryListProps {
  journey: Journey;
  itineraries: Itinerary[];
  /** Missing when the rider chose the time, since planning again would give the same result. */
  onRefresh?: () => void;
}

export function ItineraryList({ journey, itineraries, onRefresh }: ItineraryListProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();

  function hasDeparted({ legs }: Itinerary): boolean {
    return legs.some((leg) => isRideLeg(leg) && leg.startMs < nowMs);
  }

  return (
    <View style={styles.list}>
      {onRefresh && itineraries.some(hasDeparted) && (
        <Notice
          icon="time"
          message={t('plan.outdated')}
          action={{ label: t('plan.refresh'), onPress: onRefresh }}
        />
      )}
      {isDeviceInOtherTimeZone(nowMs) && <Notice icon="earth" message={t('common.hongKongTime')} />}
      {itineraries.map((itinerary) => (
        <ItineraryCard
          key={itinerary.id}
          itinerary={itinerary}
          hasDeparted={hasDeparted(itinerary)}
          onPress={() => openItinerary(journey, itinerary.id)}
        />
      ))}
    </View>
  );
}

export function ItineraryListSkeleton(): ReactNode {
  return <SkeletonRows rowCount={3} rowHeight={ITINERARY_CARD_HEIGHT} />;
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
