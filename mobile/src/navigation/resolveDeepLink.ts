const TAB_BY_FIRST_SEGMENT = new Map([
  ['route', 'routes'],
  ['timetable', 'routes'],
  ['stop', 'nearby'],
  ['place', 'places'],
  ['places-near', 'places'],
  ['directions', 'places'],
  ['street-view', 'places'],
]);

/** Every tab's stack has the detail screens, so a link must name the tab that it opens in. */
export function resolveDeepLink({ path }: { path: string }): string {
  const relativePath = path.replace(/^(dimgo:)?\/+/, '');
  const tab = TAB_BY_FIRST_SEGMENT.get(relativePath.split(/[/?]/)[0]);
  return tab ? `/(tabs)/(${tab})/${relativePath}` : path;
}
