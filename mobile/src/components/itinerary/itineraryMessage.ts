import type { TFunction } from 'i18next';

import {
  formatRouteWithVehicle,
  formatStopCount,
  formatWalk,
  formatWalkDetails,
  getLegRoutes,
  listItineraryTotals,
} from '@/components/plan/legText';
import { isRideLeg, type Journey } from '@/core/journey';
import type { Language } from '@/core/language';
import { createDirectionsLink } from '@/core/mapLinks';
import type { Itinerary, Leg } from '@/core/planner/types';
import { formatClockTime } from '@/core/time';
import { formatDuration } from '@/translations/format';
import { formatDateAndTime } from '@/translations/formatDate';
import { joinDetails } from '@/translations/joinText';

export interface ItineraryMessage {
  title: string;
  /** The times and the totals. */
  summaryLines: string[];
  steps: { time: string; description: string }[];
  /** All of the above, and the map link. */
  text: string;
}

export function createItineraryMessage(
  t: TFunction,
  journey: Journey,
  itinerary: Itinerary,
  language: Language,
): ItineraryMessage {
  function formatLeg(leg: Leg): string {
    if (!isRideLeg(leg)) {
      return joinDetails(formatWalk(t, leg), formatWalkDetails(t, leg, journey, language));
    }
    const routeNames = getLegRoutes(t, leg, language).map((route) =>
      formatRouteWithVehicle(t, route, language),
    );
    return t('plan.share.ride', {
      route: routeNames.join(' / '),
      destination: leg.pattern.destination[language],
      from: leg.fromStop.name[language],
      to: leg.toStop.name[language],
      stops: formatStopCount(t, leg),
    });
  }

  const title = `${journey.from.label[language]} → ${journey.to.label[language]}`;
  const summaryLines = [
    t('plan.share.times', {
      start: formatDateAndTime(t, itinerary.startMs),
      end: formatClockTime(itinerary.endMs),
    }),
    joinDetails(formatDuration(t, itinerary.durationMin), ...listItineraryTotals(t, itinerary)),
  ];
  const steps = itinerary.legs.map((leg) => ({
    time: formatClockTime(leg.startMs),
    description: formatLeg(leg),
  }));
  const stepLines = steps.map(({ time, description }) => `${time} ${description}`);
  const linkLine = t('plan.share.map', { url: createDirectionsLink(journey.from, journey.to) });
  const text = [title, ...summaryLines, '', ...stepLines, '', linkLine].join('\n');
  return { title, summaryLines, steps, text };
}
