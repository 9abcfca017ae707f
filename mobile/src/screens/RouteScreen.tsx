import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { MapSheetLayout } from '@/components/layout/MapSheetLayout';
import { GetOffReminderButton } from '@/components/reminder/GetOffReminderButton';
import { PinButton } from '@/components/route/PinButton';
import { RouteChips } from '@/components/route/RouteChips';
import { StopTimeline } from '@/components/route/StopTimeline';
import { useBoardingFares } from '@/components/route/useBoardingFares';
import { useLineColor } from '@/components/route/useLineColor';
import { useRouteMap } from '@/components/route/useRouteMap';
import { ArrivalNotices } from '@/components/transit/ArrivalNotices';
import { RouteHeading } from '@/components/transit/RouteHeading';
import { getArrivalBoard } from '@/core/arrivals/arrivalBoard';
import { isEntryOf } from '@/core/frequentRoutes';
import { getDistanceM, type Coordinate } from '@/core/geo';
import { findNearestVisit, findVisit } from '@/core/timetable/routeDetail';
import { getPatternServices } from '@/core/timetable/stopServices';
import type { Pattern, Timetable } from '@/core/timetable/types';
import { useArrivals } from '@/hooks/useArrivals';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useLocalPosition } from '@/hooks/useLocalPosition';
import { usePatternChoice } from '@/hooks/usePatternChoice';
import { useTimetable } from '@/hooks/useTimetable';
import { parseRouteParams } from '@/navigation/routeParams';
import { useLinkParams } from '@/navigation/useLinkParams';
import { moveRouteUse, recordRouteUse, useFrequentStore } from '@/stores/frequentStore';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { NotFoundScreen } from './NotFoundScreen';

/** Beyond this distance no stop is marked as nearest, and the list opens at the origin. */
const MAX_NEAREST_DISTANCE_M = 2000;

export function RouteScreen(): ReactNode {
  const timetable = useTimetable();
  const params = useLinkParams();
  const pattern = parseRouteParams(timetable, params);
  const stopId = typeof params.stopId === 'string' ? params.stopId : undefined;
  return pattern ? (
    <RouteDetail linkedPattern={pattern} linkedStopId={stopId} />
  ) : (
    <NotFoundScreen />
  );
}

interface RouteDetailProps {
  linkedPattern: Pattern;
  linkedStopId: string | undefined;
}

function RouteDetail({ linkedPattern, linkedStopId }: RouteDetailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const timetable = useTimetable();
  const isShortScreen = useIsShortScreen();
  const position = useLocalPosition();
  const [pattern, setPattern] = usePatternChoice(linkedPattern);
  const route = timetable.routes[pattern.routeIndex];
  const lineColor = useLineColor(route);
  const frequentEntry = useFrequentStore(({ entries }) =>
    entries.find((entry) => isEntryOf(timetable, entry, pattern)),
  );

  const arrivals = useArrivals({ routeId: route.id, direction: pattern.direction });
  const services = useMemo(() => getPatternServices(timetable, pattern), [pattern, timetable]);
  const boards = services.map((service) => ({
    service,
    board: getArrivalBoard(arrivals.context, service),
  }));
  const fares = useBoardingFares(pattern);

  const nearest = findNearestStop(timetable, pattern, position);
  const linkedSeq = findVisit(timetable, pattern, linkedStopId)?.seq;
  const focusSeq = linkedSeq ?? nearest?.seq;
  const map = useRouteMap(pattern, lineColor, focusSeq);

  useEffect(() => recordRouteUse(timetable, linkedPattern), [linkedPattern, timetable]);

  function switchDirection(oppositePattern: Pattern): void {
    moveRouteUse(timetable, pattern, oppositePattern);
    setPattern(oppositePattern);
  }

  return (
    <MapSheetLayout
      map={{ ...map, userPosition: position }}
      sheetFraction={isShortScreen ? 0.68 : 0.6}
      actions={
        <>
          <GetOffReminderButton
            variant="floating"
            pattern={pattern}
            fromSeq={nearest?.seq ?? linkedSeq ?? 1}
          />
          <PinButton pattern={pattern} frequentEntry={frequentEntry} />
        </>
      }
    >
      <View style={styles.header}>
        <RouteHeading
          pattern={pattern}
          note={fares[0] || t('transit.route.fareUnknown')}
          onSwitchDirection={switchDirection}
        />
        <RouteChips
          pattern={pattern}
          frequentEntry={frequentEntry}
          focusSeq={focusSeq}
          nearest={nearest}
          nowMs={arrivals.context.nowMs}
          onChangePattern={setPattern}
        />
        <ScrollView style={styles.noticeArea}>
          <ArrivalNotices
            arrivals={arrivals}
            alerts={boards.map(({ board }) => board.alert)}
            style={styles.notices}
          />
        </ScrollView>
      </View>
      <StopTimeline
        key={pattern.index}
        boards={boards}
        fares={fares}
        lineColor={lineColor}
        arrivals={arrivals}
        focusSeq={focusSeq}
        nearest={nearest}
        pinnedStopId={frequentEntry?.stopId}
      />
    </MapSheetLayout>
  );
}

function findNearestStop(
  timetable: Timetable,
  pattern: Pattern,
  position: Coordinate | null,
): { seq: number; distanceM: number } | undefined {
  const visit = findNearestVisit(timetable, pattern, position);
  if (!visit || !position) {
    return undefined;
  }
  const distanceM = getDistanceM(position, visit.stop);
  return distanceM <= MAX_NEAREST_DISTANCE_M ? { seq: visit.seq, distanceM } : undefined;
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: 4, borderBottomWidth: 1, borderBottomColor: colors.divider },
  // Long alerts scroll, so that the stops stay in view.
  noticeArea: { flexGrow: 0, maxHeight: 110 },
  notices: { marginHorizontal: metrics.margin, marginBottom: 8 },
}));
