import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ArrivalRow } from '@/components/transit/ArrivalRow';
import {
  describeBoard,
  formatArrivalNotes,
  getNextDestination,
} from '@/components/transit/arrivalText';
import { DestinationText } from '@/components/transit/DestinationText';
import { RouteBadge } from '@/components/transit/RouteBadge';
import { formatOperator, formatRouteTitle } from '@/components/transit/routeText';
import type { FrequentBoard } from '@/hooks/useFrequentBoards';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openRoute } from '@/navigation/navigate';
import { useColors } from '@/theme/theme';
import { formatDistance } from '@/translations/format';
import { joinDetails, joinPhrases } from '@/translations/joinText';

interface FrequentRowProps {
  row: FrequentBoard;
  nowMs: number;
  hasTime: boolean;
  isDisabled: boolean;
}

export function FrequentRow({ row, nowMs, hasTime, isDisabled }: FrequentRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const timetable = useTimetable();
  const { entry, pattern, serviceBoard, distanceM } = row;

  if (!pattern) {
    return (
      <ListRow
        disabled
        leading={<IconTile name="ban" color={colors.secondaryText} />}
        title={entry.name[language]}
        subtitle={t('transit.frequent.withdrawn')}
        label={joinPhrases(entry.name[language], t('transit.frequent.withdrawn'))}
      />
    );
  }

  const route = timetable.routes[pattern.routeIndex];
  const stop = serviceBoard?.service.stop;
  const destination = (serviceBoard ? getNextDestination(serviceBoard) : pattern.destination)[
    language
  ];
  const details = joinDetails(
    stop ? stop.name[language] : formatOperator(language, timetable, route),
    distanceM !== undefined && formatDistance(t, distanceM),
    serviceBoard && formatArrivalNotes(t, language, serviceBoard),
  );

  return (
    <ArrivalRow
      disabled={isDisabled}
      leading={<RouteBadge route={route} />}
      title={<DestinationText destination={destination} />}
      subtitle={
        <>
          {entry.pinned && <Icon name="star" size={12} color={colors.star} />}
          {entry.pinned && ' '}
          {details}
        </>
      }
      hasLongSubtitle
      serviceBoard={hasTime ? serviceBoard : undefined}
      // Three clock times would leave no room for the stop's name.
      maxArrivalCount={serviceBoard?.board.arrivals.at(0)?.source === 'scheduled' ? 2 : undefined}
      nowMs={nowMs}
      label={joinPhrases(
        formatRouteTitle(t, language, route, destination),
        entry.pinned && t('transit.frequent.pinned'),
        details,
        serviceBoard && describeBoard(t, serviceBoard, nowMs),
      )}
      onPress={() =>
        openRoute({
          routeId: route.id,
          direction: pattern.direction,
          ...(entry.stopId !== null && { stopId: entry.stopId }),
        })
      }
    />
  );
}
