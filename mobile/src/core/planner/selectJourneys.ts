/** Picks the few journeys that differ usefully from the many that the searches found. */
import minBy from 'lodash/minBy';

import {
  hasFewerTransfers,
  hasOtherMode,
  hasSameRoutes,
  isBusOnly,
  isCheaper,
  isFaster,
  isPointless,
  isRailOnly,
  isVariant,
  hasLessWalking,
} from './compareJourneys';
import type { Journey } from './journey';
import type { PlanContext } from './planContext';
import { MAX_ITINERARY_COUNT } from './rules';

/** How much worse than the best a journey may score. */
interface Margin {
  baseSeconds: number;
  share: number;
  maxSeconds: number;
}

const ADVANTAGE_MARGIN: Margin = { baseSeconds: 600, share: 0.35, maxSeconds: 2100 };
const CORRIDOR_MARGIN: Margin = { baseSeconds: 360, share: 0.15, maxSeconds: 900 };
/** Riders expect a fallback even when one way is clearly the best. */
const FALLBACK_MARGIN: Margin = { baseSeconds: 1200, share: 0.5, maxSeconds: 2700 };

const MIN_JOURNEY_COUNT = 3;
const MAX_VARIANT_COUNT = 2;
const MAX_FALLBACK_RIDE_COUNT = 2;

/** Best first. */
export function selectJourneys(context: PlanContext, journeys: Journey[]): Journey[] {
  const ranked = journeys
    .filter((journey) => !journeys.some((other) => isPointless(journey, other)))
    .sort((left, right) => left.score - right.score);
  if (ranked.length === 0) return [];

  const [best] = ranked;
  const selected = [best];
  const selectJourney = (journey: Journey | undefined, maxCount = MAX_ITINERARY_COUNT) => {
    if (journey && selected.length < maxCount) selected.push(journey);
  };
  /** The journeys within `margin` that `differs` tells apart from each selected one. */
  const findDifferent = (differs: (journey: Journey, other: Journey) => boolean, margin: Margin) =>
    ranked.filter(
      (journey) =>
        !journey.isDoubtful &&
        isWithinMargin(journey, best, margin) &&
        selected.every((other) => differs(journey, other) && !hasSameRoutes(journey, other)) &&
        selected.filter((other) => isVariant(context, journey, other)).length < MAX_VARIANT_COUNT,
    );
  const isOnlyByRail = (journey: Journey, other: Journey) =>
    isRailOnly(journey) && !isRailOnly(other);
  const hasOtherCorridor = (journey: Journey, other: Journey) =>
    !isVariant(context, journey, other) && journey.rides.length <= Math.max(best.rides.length, 2);

  selectJourney(ranked.find((journey) => journey.rides.length === 0 && journey !== best));
  selectJourney(findDifferent(isOnlyByRail, ADVANTAGE_MARGIN)[0]);
  selectJourney(minBy(findDifferent(isFaster, ADVANTAGE_MARGIN), getHurriedScore));
  for (const differs of [
    hasFewerTransfers,
    hasOtherMode,
    hasLessWalking,
    hasOtherMode,
    isCheaper,
  ]) {
    selectJourney(findDifferent(differs, ADVANTAGE_MARGIN)[0]);
  }
  for (let count = selected.length; count < MAX_ITINERARY_COUNT; count++) {
    selectJourney(findDifferent(hasOtherCorridor, CORRIDOR_MARGIN)[0]);
  }
  if (best.rides.length > 0) {
    for (const differs of [hasOtherMode, hasOtherMode, hasOtherCorridor]) {
      const fallbacks = findDifferent(differs, FALLBACK_MARGIN);
      const fallback = fallbacks.find((journey) => isSimpleFallback(journey, best));
      selectJourney(fallback, MIN_JOURNEY_COUNT);
    }
  }
  return selected.sort((left, right) => left.score - right.score);
}

function isWithinMargin(journey: Journey, best: Journey, margin: Margin): boolean {
  const marginSeconds = Math.min(margin.baseSeconds + margin.share * best.score, margin.maxSeconds);
  return journey.score <= best.score + marginSeconds;
}

/** Mostly time, with enough of the score to settle near ties. */
function getHurriedScore(journey: Journey): number {
  return journey.elapsedSeconds + journey.score / 10;
}

/** A journey with no advantage at all is offered only if it is about as simple as the best. */
function isSimpleFallback(journey: Journey, best: Journey): boolean {
  const extraRideCount = isBusOnly(journey) ? 0 : 1;
  return (
    journey.rides.length <= Math.min(best.rides.length + extraRideCount, MAX_FALLBACK_RIDE_COUNT)
  );
}
