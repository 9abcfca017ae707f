const TAB_BY_FIRST_SEGMENT = new Map([
  ['route', 'routes'],
  ['timetable', 'routes'],
  ['stop', 'nearby'],
  ['plan', 'plan'],
  ['itinerary', 'plan'],
  ['place', 'places'],
  ['places-near', 'places'],
  ['directions', 'places'],
  ['street-view', 'places'],
]);

/**
 * Every tab's stack has the detail screens, so a link must name the tab that it opens in. The result
 * is a path, because the router unescapes the query of a full URL, which cuts a name at `&` or `#`.
 */
export function resolveDeepLink({ path }: { path: string }): string {
  const relativePath = path.replace(/^(dimgo:)?\/+/, '');
  const tab = TAB_BY_FIRST_SEGMENT.get(relativePath.split(/[/?]/)[0]);
  return tab ? `/(tabs)/(${tab})/${relativePath}` : path;
}
