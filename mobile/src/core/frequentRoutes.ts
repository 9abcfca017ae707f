/** The rules of the Frequent list. Each function returns a new list. */
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { BilingualText } from './language';
import { findVisit, getPatternChoices } from './timetable/routeDetail';
import type { Direction, Pattern, Route, Timetable } from './timetable/types';

const MAX_LISTED_UNPINNED_COUNT = 10;
/** Routes outside the top ten keep their count, so that they can enter it. */
const MAX_STORED_UNPINNED_COUNT = 100;

export interface FrequentRoute {
  routeId: string;
  direction: Direction;
  pinned: boolean;
  useCount: number;
  lastUsedAt: string;
  /** The stop whose arrivals to show. Null for the one nearest to the rider. */
  stopId: string | null;
  /** Names the route once it has left the timetable. */
  name: BilingualText;
}

export interface FrequentItem {
  entry: FrequentRoute;
  /** The direction's main pattern. Undefined when the timetable no longer has it. */
  pattern: Pattern | undefined;
}

/** A later timetable can move trips to the other direction. The entry follows its pinned stop. */
function getEntryDirection(timetable: Timetable, route: Route, entry: FrequentRoute): Direction {
  if (entry.stopId === null) return entry.direction;
  const directions = route.patterns
    .filter((pattern) => findVisit(timetable, pattern, entry.stopId)?.canBoard)
    .map(({ direction }) => direction);
  return directions.length === 0 || directions.includes(entry.direction)
    ? entry.direction
    : directions[0];
}

function findMainPattern(timetable: Timetable, entry: FrequentRoute): Pattern | undefined {
  const route = timetable.routesById.get(entry.routeId);
  return route && getPatternChoices(route, getEntryDirection(timetable, route, entry)).at(0);
}

/** An entry may hold an id that a later timetable keeps only as the id of a variant. */
export function isEntryOf(timetable: Timetable, entry: FrequentRoute, pattern: Pattern): boolean {
  const route = timetable.routesById.get(entry.routeId);
  return (
    route?.index === pattern.routeIndex &&
    getEntryDirection(timetable, route, entry) === pattern.direction
  );
}

/** Pinned routes in their stored order, then the ten most used. */
export function listFrequentRoutes(timetable: Timetable, entries: FrequentRoute[]): FrequentItem[] {
  const ordered = [
    ...entries.filter(({ pinned }) => pinned),
    ...rankUnpinned(entries).slice(0, MAX_LISTED_UNPINNED_COUNT),
  ];
  const items = ordered.map((entry) => ({ entry, pattern: findMainPattern(timetable, entry) }));
  return uniqBy(items, ({ entry, pattern }) => pattern ?? entry);
}

/** Applies `getChanges` to the entry of `pattern`'s route and direction, creating it if needed. */
export function updateEntry(
  timetable: Timetable,
  entries: FrequentRoute[],
  pattern: Pattern,
  nowIso: string,
  getChanges: (entry: FrequentRoute) => Partial<FrequentRoute>,
): FrequentRoute[] {
  const stored = entries.find((entry) => isEntryOf(timetable, entry, pattern));
  const entry = stored ?? createEntry(timetable, pattern);
  const updated = {
    ...entry,
    direction: pattern.direction,
    lastUsedAt: nowIso,
    ...getChanges(entry),
  };
  const all = stored
    ? entries.map((item) => (item === stored ? updated : item))
    : [...entries, updated];

  const expired = rankUnpinned(all.filter((item) => item !== updated)).slice(
    MAX_STORED_UNPINNED_COUNT,
  );
  return all.filter((item) => !expired.includes(item));
}

function rankUnpinned(entries: FrequentRoute[]): FrequentRoute[] {
  const unpinned = entries.filter(({ pinned }) => !pinned);
  return orderBy(unpinned, ['useCount', 'lastUsedAt'], ['desc', 'desc']);
}

function createEntry(timetable: Timetable, pattern: Pattern): FrequentRoute {
  const { id, shortName, longName } = timetable.routes[pattern.routeIndex];
  return {
    routeId: id,
    direction: pattern.direction,
    pinned: false,
    useCount: 0,
    lastUsedAt: '',
    stopId: null,
    name: { en: `${shortName} ${longName.en}`.trim(), zh: `${shortName} ${longName.zh}`.trim() },
  };
}
