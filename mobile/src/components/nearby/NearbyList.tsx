import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ArrivalNotices } from '@/components/transit/ArrivalNotices';
import { listNotices } from '@/core/arrivals/liveData';
import { getDistanceM, type Coordinate } from '@/core/geo';
import { MS_PER_MINUTE } from '@/core/time';
import {
  filterNearbyStops,
  findNearbyStops,
  NEARBY_RADIUS_M,
  type NearbyFilter,
} from '@/core/timetable/nearby';
import type { StopWithDistance } from '@/core/timetable/stopsWithin';
import { createStopsQuery, useArrivals } from '@/hooks/useArrivals';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useHeldValue } from '@/hooks/useHeldValue';
import { useNowMs } from '@/hooks/useNowMs';
import { useTimetable } from '@/hooks/useTimetable';
import { useTabNavigation } from '@/navigation/useTabNavigation';
import { metrics } from '@/theme/metrics';
import { formatDistance } from '@/translations/format';

import { NearbyCard } from './NearbyCard';

/** The cards that fit on a screen, polled until the list reports which are visible. */
const INITIAL_VISIBLE_INDEXES = [0, 1, 2, 3];
/** Beyond this scroll offset the list keeps its order. */
const SCROLL_THRESHOLD = 40;
/** A scrolled list offers an update once the position is this far from the listed one. */
const MOVEMENT_THRESHOLD_M = 50;

interface NearbyListProps {
  position: Coordinate;
  filter: NearbyFilter;
  /** Leaves out the routes without a departure soon, and the stops that then have none. */
  isRunningOnly: boolean;
  onClearFilter: () => void;
}

/** Updates with `position`, except while the list is touched or scrolled down. */
export function NearbyList({
  position: latestPosition,
  filter,
  isRunningOnly,
  onClearFilter,
}: NearbyListProps): ReactNode {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const listRef = useRef<FlashListRef<StopWithDistance>>(null);
  const [isTouched, setIsTouched] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const [visibleIndexes, setVisibleIndexes] = useState(INITIAL_VISIBLE_INDEXES);

  const position = useHeldValue(latestPosition, isTouched || isScrolled);
  const nearby = useMemo(() => findNearbyStops(timetable, position), [position, timetable]);
  const minuteStartMs = Math.floor(useNowMs() / MS_PER_MINUTE) * MS_PER_MINUTE;
  const runningAtMs = useHeldValue(isRunningOnly ? minuteStartMs : null, isTouched || isScrolled);
  const stops = useMemo(
    () => filterNearbyStops(timetable, nearby.stops, filter, runningAtMs),
    [filter, nearby, runningAtMs, timetable],
  );
  const visibleStops = useDebouncedValue(visibleIndexes).flatMap(
    (index) => stops.at(index)?.stop ?? [],
  );
  const arrivals = useArrivals(createStopsQuery(visibleStops));
  const context = useHeldValue(arrivals.context, isTouched);
  // A new notice in the header would shift the visible cards.
  const headerLiveData = useHeldValue(context.liveData, isScrolled);
  const hasMoved = isScrolled && getDistanceM(position, latestPosition) > MOVEMENT_THRESHOLD_M;

  const updateVisibleIndexes = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<StopWithDistance>[] }) =>
      setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );

  const header = stops.length > 0 && (
    <>
      <ArrivalNotices
        arrivals={arrivals}
        alerts={listNotices(headerLiveData, context.nowMs)}
        style={styles.notice}
      />
      {nearby.radiusM > NEARBY_RADIUS_M && (
        <Notice icon="expand" message={t('transit.nearby.widened')} style={styles.notice} />
      )}
      <SectionTitle>
        {t('transit.nearby.stopCount', {
          count: stops.length,
          distance: formatDistance(t, nearby.radiusM),
        })}
      </SectionTitle>
    </>
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        aria-label={t('transit.nearby.list')}
        data={stops}
        keyExtractor={({ stop }) => stop.id}
        renderItem={({ item }) => (
          <NearbyCard
            {...item}
            position={position}
            keyword={filter.keyword}
            runningAtMs={runningAtMs}
            context={context}
          />
        )}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={
          <NoStops isFiltered={nearby.stops.length > 0} onClearFilter={onClearFilter} />
        }
        onViewableItemsChanged={updateVisibleIndexes}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SCROLL_THRESHOLD)
        }
        onTouchStart={() => setIsTouched(true)}
        onTouchEnd={() => setIsTouched(false)}
        onTouchCancel={() => setIsTouched(false)}
        onScrollEndDrag={() => setIsTouched(false)}
        refreshing={arrivals.isRefreshing}
        onRefresh={arrivals.refresh}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {hasMoved && (
        <PillButton
          icon="arrow-up"
          label={t('transit.nearby.moved')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: true })}
          style={styles.movedButton}
        />
      )}
    </View>
  );
}

function NoStops({
  isFiltered,
  onClearFilter,
}: {
  isFiltered: boolean;
  onClearFilter: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { openRoutesTab } = useTabNavigation();
  return isFiltered ? (
    <EmptyState
      icon="search"
      title={t('transit.nearby.noMatch')}
      action={{ label: t('transit.clearFilters'), onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="footsteps"
      title={t('transit.nearby.none')}
      message={t('transit.nearby.noneHint')}
      action={{ label: t('transit.nearby.searchRoutes'), onPress: openRoutesTab }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: metrics.margin, paddingBottom: 4 },
  notice: { marginTop: 8 },
  movedButton: { position: 'absolute', top: 8, alignSelf: 'center' },
});
