import uniq from 'lodash/uniq';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, type Chip } from '@/components/common/FilterChips';
import { formatNextDeparture } from '@/components/transit/arrivalText';
import { getPublicCode } from '@/components/transit/stopText';
import type { FrequentRoute } from '@/core/frequentRoutes';
import { getPatternStop, getPatternStops } from '@/core/timetable/patterns';
import { getPatternChoices } from '@/core/timetable/routeDetail';
import { findNextDepartureMs } from '@/core/timetable/serviceStatus';
import type { Pattern, Stop } from '@/core/timetable/types';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openTimetable } from '@/navigation/navigate';
import { pinRoute } from '@/stores/frequentStore';
import { showToast } from '@/stores/toastStore';
import { formatDistance } from '@/translations/format';
import { joinDetails } from '@/translations/joinText';

import { ChoiceSheet } from './ChoiceSheet';

interface RouteChipsProps {
  pattern: Pattern;
  frequentEntry: FrequentRoute | undefined;
  /** The stop that Route Detail highlights. */
  focusSeq: number | undefined;
  nearest: { seq: number; distanceM: number } | undefined;
  nowMs: number;
  onChangePattern: (pattern: Pattern) => void;
}

/** Special departures, the timetable, and the stop to show in Frequent. */
export function RouteChips(props: RouteChipsProps): ReactNode {
  const { pattern, frequentEntry } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const route = useTimetable().routes[pattern.routeIndex];
  const [openSheet, setOpenSheet] = useState<'pattern' | 'stop' | null>(null);
  const variantCount = getPatternChoices(route, pattern.direction).length - 1;
  const closeSheet = (): void => setOpenSheet(null);

  const variantsLabel =
    route.mode === 'rail'
      ? t('transit.route.branches')
      : t('transit.routes.specialDepartures', { count: variantCount });
  const patternChip: Chip = {
    icon: 'git-branch-outline',
    label: pattern.label?.[language] ?? variantsLabel,
    isSelected: pattern.kind === 'variant',
    onPress: () => setOpenSheet('pattern'),
  };
  const chips: Chip[] = [
    ...(variantCount > 0 ? [patternChip] : []),
    {
      icon: 'calendar-outline',
      label: t('transit.timetable.title'),
      isSelected: false,
      onPress: () => openTimetable({ routeId: route.id, direction: pattern.direction }),
    },
    {
      icon: 'star-outline',
      label: t('transit.route.pinStop'),
      isSelected: Boolean(frequentEntry?.stopId),
      onPress: () => setOpenSheet('stop'),
    },
  ];

  return (
    <>
      <FilterChips chips={chips} />
      {openSheet === 'pattern' && <PatternSheet {...props} onClose={closeSheet} />}
      {openSheet === 'stop' && <PinnedStopSheet {...props} onClose={closeSheet} />}
    </>
  );
}

type SheetProps = RouteChipsProps & { onClose: () => void };

function PatternSheet({ pattern, nowMs, onChangePattern, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const timetable = useTimetable();
  const route = timetable.routes[pattern.routeIndex];
  const choices = getPatternChoices(route, pattern.direction).map((value) => {
    const origin = getPatternStop(timetable, value, 1);
    const nextDepartureMs = findNextDepartureMs(timetable, [origin], nowMs);
    return {
      value,
      label: value.label?.[language] ?? t('transit.route.regular'),
      details: formatNextDeparture(t, nextDepartureMs, nowMs),
    };
  });
  return (
    <ChoiceSheet
      title={t('transit.route.choosePattern')}
      choices={choices}
      selectedValue={pattern}
      onSelect={onChangePattern}
      onClose={onClose}
    />
  );
}

function PinnedStopSheet({
  pattern,
  frequentEntry,
  focusSeq,
  nearest,
  onClose,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const timetable = useTimetable();
  const visits = getPatternStops(timetable, pattern);
  const stops = uniq(visits.flatMap(({ stop, canBoard }) => (canBoard ? [stop] : [])));
  const pinnedStop = stops.find(({ id }) => id === frequentEntry?.stopId);
  const focusedStop = visits.find(({ seq }) => seq === focusSeq)?.stop;

  function formatChoiceDetails(stop: Stop): string {
    const isNearest = nearest !== undefined && stop === visits[nearest.seq - 1].stop;
    return joinDetails(
      isNearest && t('transit.route.nearest', { distance: formatDistance(t, nearest.distanceM) }),
      getPublicCode(stop),
    );
  }

  function pinStop(stop: Stop | null): void {
    pinRoute(timetable, pattern, stop?.id ?? null);
    if (stop) {
      showToast({ message: t('transit.route.stopPinned', { stop: stop.name[language] }) });
    }
  }

  return (
    <ChoiceSheet
      title={t('transit.route.pinStopTitle')}
      choices={[
        { value: null, label: t('transit.route.nearestStop') },
        ...stops.map((value) => ({
          value,
          label: value.name[language],
          details: formatChoiceDetails(value),
        })),
      ]}
      selectedValue={pinnedStop ?? null}
      focusedValue={pinnedStop ?? focusedStop}
      onSelect={pinStop}
      onClose={onClose}
    />
  );
}
