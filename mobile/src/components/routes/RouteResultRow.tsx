import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { formatNextDeparture } from '@/components/transit/arrivalText';
import { RouteBadge } from '@/components/transit/RouteBadge';
import { formatHeadway, formatOperator } from '@/components/transit/routeText';
import { findOppositePattern } from '@/core/timetable/routeDetail';
import { getRouteStatus } from '@/core/timetable/serviceStatus';
import type { Route, Timetable } from '@/core/timetable/types';
import { findCurrentHeadway } from '@/core/timetable/weeklySchedule';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openRoute } from '@/navigation/navigate';
import { joinDetails, joinPhrases } from '@/translations/joinText';

interface RouteResultRowProps {
  route: Route;
  nowMs: number;
}

export const RouteResultRow = memo(function RouteResultRow({
  route,
  nowMs,
}: RouteResultRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const timetable = useTimetable();
  const [pattern] = route.patterns;
  const origin = pattern.origin[language];
  const destination = pattern.destination[language];
  const isTwoWay = findOppositePattern(route, pattern) !== undefined;
  const details = joinDetails(
    formatOperator(language, timetable, route),
    route.region && t(`transit.regions.${route.region}`),
    route.isCircular && t('transit.circular'),
    formatService(t, timetable, route, nowMs),
  );
  const terminals = isTwoWay
    ? t('transit.routes.between', { origin, destination })
    : `${origin} ${t('transit.toDestination', { destination })}`;

  return (
    <ListRow
      leading={<RouteBadge route={route} />}
      title={
        <>
          {origin}{' '}
          <Icon
            name={isTwoWay ? 'swap-horizontal' : route.isCircular ? 'sync' : 'arrow-forward'}
            size={15}
          />{' '}
          {destination}
        </>
      }
      subtitle={details}
      label={joinPhrases(route.shortName, terminals, details)}
      onPress={() => openRoute({ routeId: route.id })}
    />
  );
});

/** How often the route runs now, or when it next does. */
function formatService(t: TFunction, timetable: Timetable, route: Route, nowMs: number): string {
  const status = getRouteStatus(timetable, route, nowMs);
  if (status.kind !== 'running') {
    return joinDetails(
      t('transit.routes.notRunningNow'),
      formatNextDeparture(t, status.nextDepartureMs, nowMs),
    );
  }
  // Railways and trams overlay several patterns, so one pattern's headway overstates the wait.
  const isBusOrFerry = route.mode === 'bus' || route.mode === 'ferry';
  const headway = isBusOrFerry && findCurrentHeadway(timetable, route.patterns[0], nowMs);
  return headway ? formatHeadway(t, headway) : '';
}
