import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { MapSheetLayout } from '@/components/layout/MapSheetLayout';
import { RouteFilterField } from '@/components/stop/RouteFilterField';
import { StopHeader } from '@/components/stop/StopHeader';
import { useStopMap } from '@/components/stop/useStopMap';
import { ArrivalNotices } from '@/components/transit/ArrivalNotices';
import { ServiceRow } from '@/components/transit/ServiceRow';
import { listBoardsByStatus, type ServiceBoard } from '@/core/arrivals/boardOrder';
import { createKeywordMatcher } from '@/core/search/keyword';
import { getStopServices } from '@/core/timetable/stopServices';
import type { Stop } from '@/core/timetable/types';
import { createStopsQuery, useArrivals } from '@/hooks/useArrivals';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useLocalPosition } from '@/hooks/useLocalPosition';
import { useTimetable } from '@/hooks/useTimetable';
import { useLinkParams } from '@/navigation/useLinkParams';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { NotFoundScreen } from './NotFoundScreen';

export function StopScreen(): ReactNode {
  const { stopId } = useLinkParams();
  const stop = useTimetable().stopsById.get(String(stopId));
  return stop ? <StopDetail key={stop.id} stop={stop} /> : <NotFoundScreen />;
}

function StopDetail({ stop }: { stop: Stop }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const timetable = useTimetable();
  const isShortScreen = useIsShortScreen();
  const position = useLocalPosition();
  const map = useStopMap(stop);
  const [keyword, setKeyword] = useState('');
  const arrivals = useArrivals(createStopsQuery([stop]));
  const services = useMemo(
    () =>
      getStopServices(timetable, stop).filter(
        createKeywordMatcher(timetable, keyword).matchesService,
      ),
    [keyword, stop, timetable],
  );
  const boards = listBoardsByStatus(arrivals.context, services);

  const header = (
    <View style={styles.header}>
      <StopHeader stop={stop} position={position} />
      <RouteFilterField value={keyword} onChangeText={setKeyword} />
      <ArrivalNotices arrivals={arrivals} alerts={boards.map(({ board }) => board.alert)} />
    </View>
  );
  const emptyState =
    keyword === '' ? (
      <EmptyState icon="bus" title={t('transit.stop.noRoutes')} />
    ) : (
      <EmptyState
        icon="search"
        title={t('transit.stop.noMatch')}
        action={{ label: t('transit.clearFilters'), onPress: () => setKeyword('') }}
      />
    );

  return (
    <MapSheetLayout
      map={{ ...map, userPosition: position }}
      sheetFraction={isShortScreen ? 0.74 : 0.68}
    >
      <BottomSheetFlatList<ServiceBoard>
        data={boards}
        keyExtractor={({ service }) => `${service.route.id} ${service.pattern.direction}`}
        renderItem={({ item, index }) => (
          <View style={index > 0 && styles.divided}>
            <ServiceRow serviceBoard={item} nowMs={arrivals.context.nowMs} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        refreshing={arrivals.isRefreshing}
        onRefresh={arrivals.refresh}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </MapSheetLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: metrics.margin },
  header: { gap: 10, paddingHorizontal: metrics.margin, paddingBottom: 4 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
