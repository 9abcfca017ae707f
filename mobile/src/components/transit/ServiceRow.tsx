import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openRoute } from '@/navigation/navigate';
import { joinDetails, joinPhrases } from '@/translations/joinText';

import { ArrivalRow } from './ArrivalRow';
import { describeBoard, formatArrivalNotes, getNextDestination } from './arrivalText';
import { DestinationText } from './DestinationText';
import { RouteBadge } from './RouteBadge';
import { formatOperator, formatRouteTitle, getRouteName } from './routeText';

interface ServiceRowProps {
  serviceBoard: ServiceBoard;
  nowMs: number;
  /** Shows only the destination and the next arrival. */
  isCompact?: boolean;
}

/** A route at a stop. It opens Route Detail at that stop. */
export function ServiceRow({ serviceBoard, nowMs, isCompact = false }: ServiceRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const timetable = useTimetable();
  const { route, pattern, stop } = serviceBoard.service;
  const destination = getNextDestination(serviceBoard)[language];
  const operator = formatOperator(language, timetable, route);
  const details = joinDetails(
    route.isCircular && t('transit.circular'),
    pattern.destination[language] === destination && pattern.label?.[language],
    formatArrivalNotes(t, language, serviceBoard),
  );

  return (
    <ArrivalRow
      leading={<RouteBadge route={route} />}
      title={<DestinationText destination={destination} />}
      subtitle={isCompact ? undefined : joinDetails(operator, details)}
      serviceBoard={serviceBoard}
      maxArrivalCount={isCompact ? 1 : undefined}
      nowMs={nowMs}
      label={joinPhrases(
        formatRouteTitle(t, language, route, destination),
        operator !== getRouteName(route, language) && operator,
        details,
        describeBoard(t, serviceBoard, nowMs),
      )}
      onPress={() =>
        openRoute({ routeId: route.id, direction: pattern.direction, stopId: stop.id })
      }
    />
  );
}
