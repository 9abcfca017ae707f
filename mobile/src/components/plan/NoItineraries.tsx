import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { isInHongKong } from '@/core/geo';
import type { Journey } from '@/core/journey';
import { useNowMs } from '@/hooks/useNowMs';
import { ENDPOINT_NAMES, type EndpointName } from '@/hooks/usePlanForm';
import { useTimetable } from '@/hooks/useTimetable';
import { useItineraries, useNextStartMs } from '@/query/itineraries';
import { formatDayAndTime } from '@/translations/formatDate';

import { ItineraryList, ItineraryListSkeleton } from './ItineraryList';

export interface PlanActions {
  /** Missing when the rider chose the time. */
  onRefresh?: () => void;
  onChangeTime: () => void;
  onChangeEndpoint: (name: EndpointName) => void;
}

/** For a `journey` with an empty plan: the next itineraries that do run, or what to change. */
export function NoItineraries({
  journey,
  onRefresh,
  onChangeTime,
  onChangeEndpoint,
}: PlanActions & { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const nowMs = useNowMs();
  const foreignEndpoint = ENDPOINT_NAMES.find((name) => !isInHongKong(journey[name]));
  const isArriveBy = journey.timeKind === 'arriveBy';
  const nextStart = useNextStartMs(timetable, foreignEndpoint || isArriveBy ? null : journey);
  const laterJourney = nextStart.data ? { ...journey, timeMs: nextStart.data } : null;
  const laterPlan = useItineraries(timetable, laterJourney);
  const title = t('plan.noResult.title');

  if (nextStart.isLoading || laterPlan.isLoading) {
    return <ItineraryListSkeleton />;
  }
  if (laterJourney && laterPlan.data?.length) {
    const firstStartMs = Math.min(...laterPlan.data.map(({ startMs }) => startMs));
    const time = formatDayAndTime(t, firstStartMs, nowMs);
    return (
      <>
        <Notice severity="warning" icon="moon" message={title} />
        <SectionTitle>{t('plan.noResult.nextJourneys', { time })}</SectionTitle>
        <ItineraryList journey={laterJourney} itineraries={laterPlan.data} onRefresh={onRefresh} />
      </>
    );
  }
  if (isArriveBy && !foreignEndpoint) {
    const action = { label: t('plan.noResult.changeTime'), onPress: onChangeTime };
    return <EmptyState icon="moon" title={title} action={action} />;
  }
  return (
    <EmptyState
      icon={foreignEndpoint ? 'earth' : 'trail-sign'}
      title={title}
      message={t(foreignEndpoint ? 'plan.noResult.outsideHongKong' : 'plan.noResult.noService')}
      action={{
        label: t('plan.noResult.changeEndpoint'),
        onPress: () => onChangeEndpoint(foreignEndpoint ?? 'to'),
      }}
    />
  );
}
