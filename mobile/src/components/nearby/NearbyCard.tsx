import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { joinNames } from '@/components/transit/joinNames';
import { MODE_ICONS } from '@/components/transit/modeIcons';
import { getRouteName } from '@/components/transit/routeText';
import { ServiceRow } from '@/components/transit/ServiceRow';
import { formatStopDetails } from '@/components/transit/stopText';
import type { BoardContext } from '@/core/arrivals/arrivalBoard';
import {
  listBoardsByStatus,
  listBoardsByTime,
  type ServiceBoard,
} from '@/core/arrivals/boardOrder';
import { getDistanceM, type Coordinate } from '@/core/geo';
import { WALK_METRES_PER_MINUTE } from '@/core/planner/rules';
import { MS_PER_MINUTE } from '@/core/time';
import { selectNearbyServices } from '@/core/timetable/nearby';
import { canBoard } from '@/core/timetable/stopServices';
import type { StopWithDistance } from '@/core/timetable/stopsWithin';
import type { Mode } from '@/core/timetable/types';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { openStop } from '@/navigation/navigate';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';
import { joinDetails, joinPhrases } from '@/translations/joinText';

/** A stop with more routes than `MAX_ROW_COUNTS` allows lists this many, then the others' numbers. */
const SUMMARY_ROW_COUNT = 2;
const MAX_ROW_COUNTS: Record<Mode, number> = { bus: 3, tram: 3, ferry: 3, rail: 4 };

interface NearbyCardProps extends StopWithDistance {
  position: Coordinate;
  keyword: string;
  runningAtMs: number | null;
  context: BoardContext;
}

/** A stop with the routes that leave it soonest. Its height does not change as they do. */
export const NearbyCard = memo(function NearbyCard({
  stop,
  distanceM,
  position,
  keyword,
  runningAtMs,
  context,
}: NearbyCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { timetable, nowMs } = context;
  const services = useMemo(
    () => selectNearbyServices(timetable, stop, keyword, runningAtMs),
    [keyword, runningAtMs, stop, timetable],
  );
  const boardableServices = services.filter(canBoard);
  const isDropOffOnly = services.length > 0 && boardableServices.length === 0;
  const walkMs = (distanceM / WALK_METRES_PER_MINUTE) * MS_PER_MINUTE;
  const areAllListed = boardableServices.length <= MAX_ROW_COUNTS[stop.mode];
  const boards = areAllListed
    ? listBoardsByStatus(context, boardableServices)
    : listBoardsByTime(context, boardableServices, walkMs);
  const rowCount = areAllListed ? boards.length : SUMMARY_ROW_COUNT;
  const entrances = timetable.entrancesByStopIndex.get(stop.index);
  const exitLabel = minBy(entrances, (entrance) => getDistanceM(position, entrance))?.label;
  const details = joinDetails(
    formatStopDetails(language, timetable, stop),
    exitLabel && t('transit.nearby.exit', { label: exitLabel }),
    isDropOffOnly && t('transit.arrivals.dropOffOnly'),
  );
  const distance = t('common.metres', { value: Math.round(distanceM) });

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile name={MODE_ICONS[stop.mode]} color={colors.mode[stop.mode]} size={36} />}
        title={<AppText style={styles.name}>{stop.name[language]}</AppText>}
        subtitle={joinDetails(isLargeText && distance, details)}
        trailing={
          !isLargeText && (
            <AppText variant="label" color={colors.secondaryText}>
              {distance}
            </AppText>
          )
        }
        label={joinPhrases(stop.name[language], details, distance)}
        onPress={() => openStop(stop.id)}
      />
      {boards.slice(0, rowCount).map((serviceBoard, index) => (
        <View key={index} style={styles.divided}>
          <ServiceRow serviceBoard={serviceBoard} nowMs={nowMs} isCompact />
        </View>
      ))}
      {boards.length > rowCount && (
        <MoreRoutesButton boards={boards.slice(rowCount)} onPress={() => openStop(stop.id)} />
      )}
    </Card>
  );
});

function MoreRoutesButton({
  boards,
  onPress,
}: {
  boards: ServiceBoard[];
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const styles = useStyles();
  const services = sortBy(
    boards.map(({ service }) => service),
    ({ route }) => route.index,
  );
  const routeNames = uniq(
    services.map(({ route, pattern }) =>
      // Trams and ferries have no number, and one name for all routes of a company.
      route.mode === 'tram' || route.mode === 'ferry'
        ? t('transit.toDestination', { destination: pattern.destination[language] })
        : getRouteName(route, language),
    ),
  );
  return (
    <Touchable onPress={onPress} style={[styles.divided, styles.more]}>
      <AppText variant="label" color={colors.brand}>
        {t('transit.nearby.moreRoutes', { count: routeNames.length })}
      </AppText>
      <AppText variant="secondary" numberOfLines={1} style={styles.routeNames}>
        {joinNames(routeNames, language)}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: 10 },
  name: { fontSize: 16, fontWeight: '600' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  more: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: metrics.margin },
  routeNames: { flex: 1 },
}));
