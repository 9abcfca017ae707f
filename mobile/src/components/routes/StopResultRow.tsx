import { memo, type ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { MODE_ICONS } from '@/components/transit/modeIcons';
import { listRouteNames } from '@/components/transit/routeText';
import { formatStopOperators, getPublicCode } from '@/components/transit/stopText';
import { normalizeCode } from '@/core/search/searchKey';
import { getStopRoutes } from '@/core/timetable/stopServices';
import type { Stop } from '@/core/timetable/types';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openStop } from '@/navigation/navigate';
import { useColors } from '@/theme/theme';
import { joinDetails, joinPhrases } from '@/translations/joinText';

interface StopResultRowProps {
  stop: Stop;
  searchText: string;
}

/** Stops often share a name, so the row also lists the first routes that call there. */
export const StopResultRow = memo(function StopResultRow({
  stop,
  searchText,
}: StopResultRowProps): ReactNode {
  const language = useLanguage();
  const colors = useColors();
  const timetable = useTimetable();
  // A terminus has a code for each of its poles.
  const typedCode = stop.codes.find((code) => code === normalizeCode(searchText));
  const stopDetails =
    typedCode ?? getPublicCode(stop) ?? formatStopOperators(language, timetable, stop);
  const routeNames = listRouteNames(getStopRoutes(timetable, stop), language);
  const details = joinDetails(stopDetails, routeNames !== stopDetails && routeNames);

  return (
    <ListRow
      leading={<IconTile name={MODE_ICONS[stop.mode]} color={colors.mode[stop.mode]} />}
      title={stop.name[language]}
      subtitle={details}
      label={joinPhrases(stop.name[language], details)}
      onPress={() => openStop(stop.id)}
    />
  );
});
