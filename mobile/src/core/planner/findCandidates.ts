/** Runs the searches of one plan and collects their ride sequences. */
import { UNREACHED } from './departureTable';
import { computeLastRideBounds } from './lastRideBounds';
import { getSearchProfiles, type SearchProfile } from './penalties';
import { getLeadSeconds, type PlanContext } from './planContext';
import { runSearch, type SearchResult } from './raptor';
import { MAX_RIDE_COUNT, SEARCH_HORIZON_SECONDS } from './rules';
import type { SearchNetwork } from './searchNetwork';
import type { Ride, SearchQuery, Terminal } from './searchState';

/** How many arrivals a search contributes, by the number of rides less one. */
const CANDIDATE_COUNTS = [8, 5, 3, 2];
const PROFILE_SLACK_SECONDS = 15 * 60;
/** Most alternatives have at most this many rides, unless the best journey has more. */
const ALTERNATIVE_RIDE_COUNT = 3;
const MAX_PIER_RIDE_COUNT = 2;

/** An alternative may arrive this much later than the earliest arrival. */
function getCorridorSlackSeconds(elapsedSeconds: number): number {
  return Math.min(20 * 60 + Math.round(0.3 * elapsedSeconds), 40 * 60);
}

/**
 * Yields the candidates of each search, so that the caller can pause between searches. The first
 * candidate is the earliest arrival.
 */
export function* findCandidates(context: PlanContext): Generator<Ride[][], void> {
  const profiles = getSearchProfiles(context.timetable);
  const { primary, opposite } = getDirections(context);
  const startSeconds = context.isArriveBy ? -context.requestSeconds : context.requestSeconds;
  const searchWithProfile = (
    profile: SearchProfile,
    query: Omit<SearchQuery, keyof SearchProfile>,
  ) => runSearch({ ...query, ...excludePatterns(profile, context.excludedPatterns) });

  const exact = searchWithProfile(profiles.exact, {
    ...primary,
    startSeconds,
    costLimit: startSeconds + SEARCH_HORIZON_SECONDS,
    getSlackSeconds: getCorridorSlackSeconds,
  });
  if (exact.arrivals.length === 0) return;
  const earliestArrivalSeconds = exact.arrivals[0].cost;
  const primaryBounds = exact.copyBounds();
  yield takeCandidates(exact);

  // The latest time at each stop that still arrives within the slack. It confines the later
  // searches to a corridor between the endpoints.
  const oppositeBounds = searchWithProfile(profiles.exact, {
    ...opposite,
    startSeconds: -exact.costLimit,
    costLimit: -startSeconds + 1,
    getSlackSeconds: () => UNREACHED,
    oppositeBounds: primaryBounds,
  }).copyBounds();
  yield [];

  const penalised = { costLimit: UNREACHED / 2, getSlackSeconds: () => PROFILE_SLACK_SECONDS };
  const corridor = { ...primary, ...penalised, startSeconds, oppositeBounds };
  const balanced = searchWithProfile(profiles.balanced, corridor);
  yield takeCandidates(balanced);
  yield takeCandidates(searchWithProfile(profiles.onlyRail, corridor));

  // The last round costs the most, and selection rarely keeps an alternative that needs it.
  const bestRideCount = (balanced.arrivals.at(0) ?? exact.arrivals[0]).rideCount;
  const maxRideCount = Math.max(bestRideCount, ALTERNATIVE_RIDE_COUNT);
  for (const profile of [profiles.leastWalking, profiles.avoidBuses, profiles.excludeRail]) {
    yield takeCandidates(searchWithProfile(profile, { ...corridor, maxRideCount }));
  }

  // A search keeps one label for each stop, so a faster bus or train hides the ferry beside it.
  const isPier = ({ stopIndex }: Terminal) => context.timetable.stopModes[stopIndex] === 'ferry';
  for (const end of ['sources', 'targets'] as const) {
    const piers = primary[end].filter(isPier);
    if (piers.length === 0) continue;
    const query = { ...corridor, [end]: piers, maxRideCount: MAX_PIER_RIDE_COUNT };
    yield takeCandidates(searchWithProfile(profiles.balanced, query));
  }

  // The searches above vary the last ride. This one varies the first, and finds later starts.
  yield takeCandidates(
    searchWithProfile(profiles.balanced, {
      ...opposite,
      ...penalised,
      startSeconds: -(earliestArrivalSeconds + PROFILE_SLACK_SECONDS / 2),
      oppositeBounds: primaryBounds,
    }),
  );
}

/** The primary direction runs away from the requested time: backward for `arriveBy`. */
function getDirections(context: PlanContext) {
  const origins = Array.from(context.originWalks, ([stopIndex, walk]) => ({
    stopIndex,
    seconds: getLeadSeconds(walk),
    effortSeconds: walk.effortSeconds,
  }));
  const destinations = Array.from(context.destinationWalks, ([stopIndex, walk]) => ({
    stopIndex,
    seconds: walk.seconds,
    effortSeconds: walk.effortSeconds,
  }));
  const forward = createDirection(context.forward, origins, destinations);
  const backward = createDirection(context.backward, destinations, origins);
  return context.isArriveBy
    ? { primary: backward, opposite: forward }
    : { primary: forward, opposite: backward };
}

function createDirection(network: SearchNetwork, sources: Terminal[], targets: Terminal[]) {
  return { network, sources, targets, lastRideBounds: computeLastRideBounds(network, targets) };
}

function excludePatterns(profile: SearchProfile, patterns: Set<number>): SearchProfile {
  const ridePenalties = profile.ridePenalties.slice();
  for (const pattern of patterns) ridePenalties[pattern] = UNREACHED;
  return { ...profile, ridePenalties };
}

function takeCandidates(result: SearchResult): Ride[][] {
  const counts = new Array<number>(MAX_RIDE_COUNT).fill(0);
  return result.arrivals
    .filter(({ rideCount }) => counts[rideCount - 1]++ < CANDIDATE_COUNTS[rideCount - 1])
    .map(result.getRides);
}
