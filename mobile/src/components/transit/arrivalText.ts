/** The wording of an arrival board. */
import type { TFunction } from 'i18next';
import groupBy from 'lodash/groupBy';

import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import type { Arrival, BoardStatus } from '@/core/arrivals/types';
import type { BilingualText, Language } from '@/core/language';
import { formatClockTime } from '@/core/time';
import type { Mode } from '@/core/timetable/types';
import { formatDayAndTime } from '@/translations/formatDate';
import { joinDetails, joinPhrases } from '@/translations/joinText';

/** Why no vehicle is coming. Empty while the service runs. */
export function formatStatus(t: TFunction, status: BoardStatus, mode: Mode): string {
  switch (status.kind) {
    case 'running':
      return '';
    case 'startsLater':
      return t('transit.arrivals.startsAt', { time: formatClockTime(status.nextDepartureMs) });
    case 'ended':
      return t(`transit.arrivals.ended.${mode}`);
    default:
      return t(`transit.arrivals.${status.kind}`);
  }
}

/** When a service that has ended for the day next runs. Empty for any other. */
export function formatNextRun(t: TFunction, status: BoardStatus, nowMs: number): string {
  const isClosed = status.kind === 'ended' || status.kind === 'notRunningToday';
  return isClosed ? formatNextDeparture(t, status.nextDepartureMs, nowMs) : '';
}

/** For example `Next: tomorrow 05:35`. Empty when `departureMs` is null. */
export function formatNextDeparture(
  t: TFunction,
  departureMs: number | null,
  nowMs: number,
): string {
  return departureMs === null
    ? ''
    : t('transit.arrivals.nextAt', { time: formatDayAndTime(t, departureMs, nowMs) });
}

/** Whether `arrival` is headed by a clock time, which needs the label "scheduled". */
export function isShownAsScheduled({ source, hasDeparted }: Arrival): boolean {
  return source === 'scheduled' && !hasDeparted;
}

/** For example `9, 17 min`, `09:58, 10:07` or `9 min · 10:07 scheduled`. */
export function formatLaterArrivals(t: TFunction, [first, ...later]: Arrival[]): string {
  const formatGroup = (arrivals: Arrival[]): string => {
    if (arrivals[0].source === 'realtime') {
      const minutes = arrivals
        .map((arrival) => (arrival.minutes === 0 ? '<1' : arrival.minutes))
        .join(', ');
      return t('transit.arrivals.inMinutes', { minutes });
    }
    const time = arrivals.map(({ etaMs }) => formatClockTime(etaMs)).join(',\u00a0');
    // The caption of a scheduled first arrival already has the label.
    return isShownAsScheduled(first) ? time : t('transit.arrivals.scheduledAt', { time });
  };
  // There are at most two later arrivals, so grouping keeps their order.
  return joinDetails(...Object.values(groupBy(later, 'source')).map(formatGroup));
}

/** The next vehicle's own terminus, which on a branching line need not be the usual one. */
export function getNextDestination({ service, board }: ServiceBoard): BilingualText {
  return board.arrivals.at(0)?.destination ?? service.pattern.destination;
}

/** For a list that already names the usual destination: the next vehicle's, if it is another. */
export function formatOtherDestination(
  t: TFunction,
  language: Language,
  serviceBoard: ServiceBoard,
  usualDestination: BilingualText,
): string {
  const destination = getNextDestination(serviceBoard)[language];
  return destination === usualDestination[language]
    ? ''
    : t('transit.toDestination', { destination });
}

/** What sets the next vehicle apart: its platform, a remark, the data's age. */
export function formatArrivalNotes(
  t: TFunction,
  language: Language,
  { service, board }: ServiceBoard,
): string {
  const arrival = board.arrivals.at(0);
  if (!arrival) {
    return '';
  }
  const { platform, remark, isLastDeparture, staleMinutes } = arrival;
  return joinDetails(
    platform && t('transit.arrivals.platform', { platform }),
    isLastDeparture ? t(`transit.arrivals.last.${service.route.mode}`) : remark?.[language],
    staleMinutes !== null && t('transit.arrivals.updated', { count: staleMinutes }),
  );
}

/** The board as a phrase for screen readers. */
export function describeBoard(
  t: TFunction,
  { service, board }: ServiceBoard,
  nowMs: number,
): string {
  const { status, arrivals } = board;
  const times = arrivals.length > 1 && formatLaterArrivals(t, arrivals);
  const phrases =
    arrivals.length === 0
      ? [formatStatus(t, status, service.route.mode), formatNextRun(t, status, nowMs)]
      : [describeArrival(t, arrivals[0]), times && t('transit.arrivals.then', { times })];
  return joinPhrases(...phrases);
}

function describeArrival(t: TFunction, arrival: Arrival): string {
  if (arrival.hasDeparted) {
    return t('transit.arrivals.departed');
  }
  if (arrival.source === 'scheduled') {
    return t('transit.arrivals.scheduledAt', { time: formatClockTime(arrival.etaMs) });
  }
  return arrival.minutes === 0
    ? t('transit.arrivals.liveDue')
    : t('transit.arrivals.liveIn', { count: arrival.minutes });
}
