/** Picks the few journeys that differ usefully from the many that the searches found. */
import minBy from 'lodash/minBy';

import {
  hasFewerTransfers,
  hasLessWalking,
  hasOtherMode,
  hasSameRoutes,
  hasSameStops,
  isBusOnly,
  isCheaper,
  isFaster,
  isRailOnly,
  isRedundant,
  isVariant,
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
/** Riders expect a fallback even when one journey is clearly the best. */
const FALLBACK_MARGIN: Margin = { baseSeconds: 1500, share: 0.5, maxSeconds: 2700 };

/** One selected journey arrives at most this long after the earliest, whatever its score. */
const MAX_ARRIVAL_GAP_SECONDS = 4 * 60;
const MIN_JOURNEY_COUNT = 2;
const PREFERRED_JOURNEY_COUNT = 3;
const MAX_VARIANT_COUNT = 2;
const MAX_FALLBACK_RIDE_COUNT = 2;

/** Whether `journey` is worth offering beside `other`. */
type Comparison = (journey: Journey, other: Journey) => boolean;

interface Selection {
  context: PlanContext;
  /** Best first. */
  candidates: Journey[];
  best: Journey;
  selected: Journey[];
}

/** Best first. `earliest` is selected only if none of `journeys` arrives nearly as early. */
export function selectJourneys(
  context: PlanContext,
  journeys: Journey[],
  earliest: Journey | null,
): Journey[] {
  const ranked = journeys
    .filter((journey) => !journeys.some((other) => isRedundant(journey, other)))
    .sort(compareScores);
  if (ranked.length === 0) return earliest ? [earliest] : [];

  const [best] = ranked;
  const candidates = ranked.filter((journey) => !journey.hasShortHop && !journey.hasDoubtfulWalk);
  const selection = { context, candidates, best, selected: [best] };
  const walk = ranked.find(({ rides }) => rides.length === 0);
  if (walk !== best) addJourney(selection, walk);
  addJourney(selection, findAlternatives(selection, isOnlyByRail, ADVANTAGE_MARGIN)[0]);
  addFasterJourney(selection);
  addEarlyJourney(selection, earliest ? [...journeys, earliest] : journeys);
  addAdvantages(selection);
  addCorridors(selection);
  if (best.rides.length > 0) addFallbacks(selection);
  return selection.selected.sort(compareScores);
}

function addFasterJourney(selection: Selection): void {
  const faster = findAlternatives(selection, isFaster, ADVANTAGE_MARGIN);
  addJourney(selection, minBy(faster, getTimeWeightedScore));
}

/** Ignores scores and margins. Only a doubtful walk excludes a journey: it may be impossible. */
function addEarlyJourney(selection: Selection, journeys: Journey[]): void {
  const feasible = journeys.filter((journey) => !journey.hasDoubtfulWalk);
  const minElapsedSeconds = Math.min(...feasible.map((journey) => journey.elapsedSeconds));
  const isEarly = (journey: Journey) =>
    journey.elapsedSeconds <= minElapsedSeconds + MAX_ARRIVAL_GAP_SECONDS;
  if (!selection.selected.some(isEarly)) {
    addJourney(selection, minBy(feasible.filter(isEarly), 'score'));
  }
}

function addAdvantages(selection: Selection): void {
  // A repeated comparison adds the next step, such as the direct bus after a single transfer.
  const comparisons = [
    hasFewerTransfers,
    hasFewerTransfers,
    hasOtherMode,
    hasLessWalking,
    hasOtherMode,
    isCheaper,
  ];
  for (const comparison of comparisons) {
    addJourney(selection, findAlternatives(selection, comparison, ADVANTAGE_MARGIN)[0]);
  }
}

function addCorridors(selection: Selection): void {
  const { context, best, selected } = selection;
  const hasOtherCorridor: Comparison = (journey, other) =>
    !isVariant(context, journey, other) && journey.rides.length <= Math.max(best.rides.length, 2);
  for (let count = selected.length; count < MAX_ITINERARY_COUNT; count++) {
    addJourney(selection, findAlternatives(selection, hasOtherCorridor, CORRIDOR_MARGIN)[0]);
  }
}

/** Extends a short list by journeys that have no advantage. */
function addFallbacks(selection: Selection): void {
  const { context, best, selected } = selection;
  const addFallback = (comparison: Comparison, margin: Margin, maxCount: number) => {
    if (selected.length >= maxCount) return;
    addJourney(selection, findAlternatives(selection, comparison, margin)[0]);
  };
  const isSimpleOtherMode: Comparison = (journey, other) =>
    hasOtherMode(journey, other) && isSimpleFallback(journey, best);
  const isSimpleOtherCorridor: Comparison = (journey, other) =>
    !isVariant(context, journey, other) && isSimpleFallback(journey, best);
  // A route between the same stops is already listed on the leg.
  const hasOtherStops: Comparison = (journey, other) =>
    !hasSameStops(context, journey, other) && journey.rides.length <= best.rides.length;
  const isShortOtherCorridor: Comparison = (journey, other) =>
    !isVariant(context, journey, other) && journey.rides.length <= MAX_FALLBACK_RIDE_COUNT;

  addFallback(isSimpleOtherMode, FALLBACK_MARGIN, PREFERRED_JOURNEY_COUNT);
  addFallback(isSimpleOtherMode, FALLBACK_MARGIN, PREFERRED_JOURNEY_COUNT);
  addFallback(isSimpleOtherCorridor, ADVANTAGE_MARGIN, PREFERRED_JOURNEY_COUNT);
  addFallback(hasOtherStops, CORRIDOR_MARGIN, MIN_JOURNEY_COUNT);
  addFallback(isShortOtherCorridor, FALLBACK_MARGIN, MIN_JOURNEY_COUNT);
}

function addJourney({ selected }: Selection, journey: Journey | undefined): void {
  if (journey && selected.length < MAX_ITINERARY_COUNT) selected.push(journey);
}

/** The candidates within `margin` that `comparison` accepts beside each selected journey. */
function findAlternatives(
  { context, candidates, best, selected }: Selection,
  comparison: Comparison,
  margin: Margin,
): Journey[] {
  const marginSeconds = Math.min(margin.baseSeconds + margin.share * best.score, margin.maxSeconds);
  return candidates.filter(
    (journey) =>
      journey.score <= best.score + marginSeconds &&
      selected.every((other) => comparison(journey, other) && !hasSameRoutes(journey, other)) &&
      selected.filter((other) => isVariant(context, journey, other)).length < MAX_VARIANT_COUNT,
  );
}

function compareScores(left: Journey, right: Journey): number {
  return left.score - right.score;
}

function isOnlyByRail(journey: Journey, other: Journey): boolean {
  return isRailOnly(journey) && !isRailOnly(other);
}

/** Mostly time, with enough of the score to settle near ties. */
function getTimeWeightedScore(journey: Journey): number {
  return journey.elapsedSeconds + journey.score / 10;
}

function isSimpleFallback(journey: Journey, best: Journey): boolean {
  const extraRideCount = isBusOnly(journey) ? 0 : 1;
  return (
    journey.rides.length <= Math.min(best.rides.length + extraRideCount, MAX_FALLBACK_RIDE_COUNT)
  );
}
