/**
 * Builds a `Timetable` from plain objects, ordered and laid out as the server's feed is.
 *
 *     buildTimetable({
 *       stops: [{ id: 'A', ...createCoordinate(0, 0) }, { id: 'B', ...createCoordinate(2000, 0) }],
 *       routes: [{ id: '1', patterns: [{ stops: ['A', 'B'], departures: ['10:00'] }] }],
 *     })
 */
import { METRES_PER_LATITUDE_DEGREE, type Coordinate } from '../../src/core/geo';
import type { BilingualText } from '../../src/core/language';
import { parseDayNumber } from '../../src/core/time';
import type { Agency, Pattern, Route, Stop, Timetable } from '../../src/core/timetable/types';
import { buildFeedArrays, scaleDegrees, type OrderedSpec } from './buildFeedArrays';
import type { RouteSpec, StopSpec, TimetableSpec } from './timetableSpec';

export type * from './timetableSpec';

const FIXTURE_ORIGIN: Coordinate = { lat: 22.3, lon: 114.17 };
const collator = new Intl.Collator('en', { numeric: true });

/** The coordinate `eastM` and `northM` from a fixed point in Kowloon. */
export function createCoordinate(eastM: number, northM = 0): Coordinate {
  const lonScale = Math.cos((FIXTURE_ORIGIN.lat * Math.PI) / 180);
  return {
    lat: FIXTURE_ORIGIN.lat + northM / METRES_PER_LATITUDE_DEGREE,
    lon: FIXTURE_ORIGIN.lon + eastM / METRES_PER_LATITUDE_DEGREE / lonScale,
  };
}

/** The instant of a Hong Kong clock time such as `10:00`. The default date is a Wednesday. */
export function getTimeMs(clockTime: string, date = '2027-01-13'): number {
  return Date.parse(`${date}T${clockTime}+08:00`);
}

export function buildTimetable(spec: TimetableSpec): Timetable {
  const ordered: OrderedSpec = {
    ...spec,
    stops: [...spec.stops].sort((left, right) => left.lat - right.lat),
    routes: [...(spec.routes ?? [])].sort(compareRoutes),
  };
  const characterFolding = spec.characterFolding ?? {};
  const stops = buildStops(ordered.stops, characterFolding);
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  const patterns: Pattern[] = [];
  const routesById = new Map<string, Route>();
  const routes = ordered.routes.map((routeSpec, index) => {
    const routePatterns = buildPatterns(routeSpec, index, patterns.length, stopsById);
    const route = buildRoute(routeSpec, index, routePatterns, characterFolding);
    patterns.push(...routePatterns);
    for (const id of [route.id, ...(routeSpec.variantIds ?? [])]) routesById.set(id, route);
    return route;
  });

  return {
    feedDate: spec.feedDate ?? '2027-01-01',
    characterFolding,
    holidays: new Set(spec.holidays?.map(parseDayNumber)),
    agencies: spec.agencies ?? inferAgencies(routes),
    stops,
    stopModes: stops.map(({ mode }) => mode),
    routes,
    patterns,
    landmarks: (spec.landmarks ?? []).map(({ aliases, ...landmark }) => ({
      ...landmark,
      searchKeys: joinSearchKeys([landmark.name], aliases, characterFolding),
    })),
    stopsById,
    routesById,
    entrancesByStopIndex: new Map(
      ordered.stops.flatMap(({ entrances }, index) => (entrances ? [[index, entrances]] : [])),
    ),
    arrays: buildFeedArrays(ordered),
  };
}

function compareRoutes(left: RouteSpec, right: RouteSpec): number {
  const [leftNumber, rightNumber] = [left.shortName ?? left.id, right.shortName ?? right.id];
  return Number(!leftNumber) - Number(!rightNumber) || collator.compare(leftNumber, rightNumber);
}

function joinSearchKeys(
  names: (BilingualText | null)[],
  aliases: string[] = [],
  characterFolding: Record<string, string>,
): string {
  const texts = [...names.flatMap((name) => (name ? [name.en, name.zh] : [])), ...aliases];
  const keys = texts.map((text) =>
    [...text.normalize('NFKD').toLowerCase()]
      .map((character) => characterFolding[character] ?? character)
      .join('')
      .replace(/[^\p{L}\p{N}]/gu, ''),
  );
  return [...new Set(keys)].join('|');
}

function buildStops(specs: StopSpec[], characterFolding: Record<string, string>): Stop[] {
  const names = specs.map(({ id, name }) => name ?? { en: id, zh: id });
  const rankedNames = [...names].sort((left, right) => collator.compare(left.en, right.en));
  return specs.map((spec, index) => ({
    index,
    id: spec.id,
    codes: spec.codes ?? [],
    name: names[index],
    lat: scaleDegrees(spec.lat) / scaleDegrees(1),
    lon: scaleDegrees(spec.lon) / scaleDegrees(1),
    mode: spec.mode ?? 'bus',
    searchKeys: joinSearchKeys([names[index]], spec.aliases, characterFolding),
    nameRank: rankedNames.indexOf(names[index]),
  }));
}

function buildPatterns(
  route: RouteSpec,
  routeIndex: number,
  firstIndex: number,
  stopsById: Map<string, Stop>,
): Pattern[] {
  const getName = (stopId: string) => {
    const stop = stopsById.get(stopId);
    if (!stop) throw new Error(`route ${route.id} refers to the unknown stop ${stopId}`);
    return stop.name;
  };
  return route.patterns.map((spec, position) => ({
    index: firstIndex + position,
    routeIndex,
    direction: spec.direction ?? 1,
    kind: spec.kind ?? 'main',
    origin: spec.origin ?? getName(spec.stops[0]),
    destination: spec.destination ?? getName(spec.stops[spec.stops.length - 1]),
    label: spec.label ?? null,
  }));
}

function buildRoute(
  spec: RouteSpec,
  index: number,
  patterns: Pattern[],
  characterFolding: Record<string, string>,
): Route {
  const { origin, destination } = patterns[0];
  const longName = spec.longName ?? {
    en: `${origin.en} - ${destination.en}`,
    zh: `${origin.zh} - ${destination.zh}`,
  };
  const lineName = spec.lineName ?? null;
  return {
    index,
    id: spec.id,
    agencyIds: spec.agencyIds ?? ['KMB'],
    shortName: spec.shortName ?? spec.id,
    longName,
    lineName,
    mode: spec.mode ?? 'bus',
    color: spec.color ?? null,
    region: spec.region ?? null,
    isCircular: spec.isCircular ?? false,
    fareNetwork: spec.fareNetwork ?? null,
    searchKeys: joinSearchKeys([longName, lineName], spec.aliases, characterFolding),
    patterns,
  };
}

function inferAgencies(routes: Route[]): Agency[] {
  const modes = new Map(routes.flatMap(({ agencyIds, mode }) => agencyIds.map((id) => [id, mode])));
  return [...modes].map(([id, mode]) => ({ id, name: { en: id, zh: id }, mode }));
}
