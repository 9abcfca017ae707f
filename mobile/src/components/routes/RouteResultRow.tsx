import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { formatNextDeparture } from '@/components/transit/arrivalText';
import { RouteBadge } from '@/components/transit/RouteBadge';
import { formatHeadway, formatOperator, formatTerminals } from '@/components/transit/routeText';
import type { Language } from '@/core/language';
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
  const status = getRouteStatus(timetable, route, nowMs);
  const details = joinDetails(
    formatOperator(language, timetable, route),
    route.region && t(`transit.regions.${route.region}`),
    route.isCircular && t('transit.circular'),
    status.kind === 'running' && formatCurrentHeadway(t, timetable, route, nowMs),
  );
  const notRunningText =
    status.kind !== 'running' &&
    joinDetails(
      t('transit.routes.notRunningNow'),
      formatNextDeparture(t, status.nextDepartureMs, nowMs),
    );
  // Riders know an MTR line by its name, and any other route by its terminals.
  const isNamedLine = route.mode === 'rail' && route.shortName === '';
  const terminals = <TerminalsText route={route} />;

  return (
    <ListRow
      leading={<RouteBadge route={route} />}
      title={isNamedLine ? details : terminals}
      subtitle={
        <>
          {isNamedLine ? terminals : details}
          {notRunningText && `\n${notRunningText}`}
        </>
      }
      label={joinPhrases(
        route.shortName,
        describeTerminals(t, language, route),
        details,
        notRunningText,
      )}
      onPress={() => openRoute({ routeId: route.id })}
    />
  );
});

function isTwoWay(route: Route): boolean {
  return findOppositePattern(route, route.patterns[0]) !== undefined;
}

/** Both terminals around an icon for a two-way, circular or one-way route. */
function TerminalsText({ route }: { route: Route }): ReactNode {
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const [{ origin, destination }] = route.patterns;
  const oneWayIcon = route.isCircular ? 'sync' : 'arrow-forward';
  return (
    <>
      {origin[language]}{' '}
      <Icon name={isTwoWay(route) ? 'swap-horizontal' : oneWayIcon} size={15 * fontScale} />{' '}
      {destination[language]}
    </>
  );
}

function describeTerminals(t: TFunction, language: Language, route: Route): string {
  const [pattern] = route.patterns;
  return isTwoWay(route)
    ? t('transit.routes.between', {
        origin: pattern.origin[language],
        destination: pattern.destination[language],
      })
    : formatTerminals(t, language, pattern);
}

function formatCurrentHeadway(
  t: TFunction,
  timetable: Timetable,
  route: Route,
  nowMs: number,
): string {
  // Railways and trams overlay several patterns, so one pattern's headway overstates the wait.
  const isBusOrFerry = route.mode === 'bus' || route.mode === 'ferry';
  const headway = isBusOrFerry && findCurrentHeadway(timetable, route.patterns[0], nowMs);
  return headway ? formatHeadway(t, headway) : '';
}
