import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import { isInHongKong } from '@/core/geo';
import type { Journey } from '@/core/journey';
import { isDeviceInOtherTimeZone, MS_PER_MINUTE } from '@/core/time';
import type { EndpointName } from '@/hooks/usePlanForm';
import { useNowMs } from '@/hooks/useNowMs';
import { useTimetable } from '@/hooks/useTimetable';
import { openItinerary } from '@/navigation/navigate';
import { useItineraries } from '@/query/itineraries';

import { ITINERARY_CARD_HEIGHT, ItineraryCard } from './ItineraryCard';

const OUTDATED_AFTER_MS = 2 * MS_PER_MINUTE;

interface PlanResultsProps {
  /** Null while the rider's position is being found. */
  journey: Journey | null;
  isDepartingNow: boolean;
  onRefresh: () => void;
  onChangeTime: () => void;
  onChangeEndpoint: (name: EndpointName) => void;
}

export function PlanResults({
  journey,
  isDepartingNow,
  onRefresh,
  onChangeTime,
  onChangeEndpoint,
}: PlanResultsProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { data: itineraries, isError, refetch } = useItineraries(useTimetable(), journey);

  if (isError) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return <EmptyState icon="alert" title={t('plan.failed')} action={action} />;
  }
  if (!journey || !itineraries) {
    return <SkeletonRows rowCount={3} rowHeight={ITINERARY_CARD_HEIGHT} />;
  }
  if (itineraries.length === 0) {
    const foreignEndpoint = (['from', 'to'] as const).find((name) => !isInHongKong(journey[name]));
    return foreignEndpoint ? (
      <EmptyState
        icon="earth"
        title={t('plan.noResult.title')}
        message={t('plan.noResult.outsideHongKong')}
        action={{
          label: t('plan.noResult.changeEndpoint'),
          onPress: () => onChangeEndpoint(foreignEndpoint),
        }}
      />
    ) : (
      <EmptyState
        icon="moon"
        title={t('plan.noResult.title')}
        action={{ label: t('plan.noResult.action'), onPress: onChangeTime }}
      />
    );
  }

  const isOutdated =
    isDepartingNow && itineraries.some(({ startMs }) => startMs < nowMs - OUTDATED_AFTER_MS);
  return (
    <View style={styles.list}>
      {isOutdated && (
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
          onPress={() => openItinerary(journey, itinerary.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
