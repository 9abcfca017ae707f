const TAB_BY_FIRST_SEGMENT = new Map([
  ['route', 'routes'],
  ['timetable', 'routes'],
  ['place', 'places'],
  ['places-near', 'places'],
]);

/**
 * Every tab's stack has the detail screens, and the router would open a link in the first by
 * alphabet, Nearby. This names the tab that the screen belongs to.
 */
export function resolveDeepLink({ path }: { path: string }): string {
  const relativePath = path.replace(/^(dimgo:)?\/+/, '');
  const tab = TAB_BY_FIRST_SEGMENT.get(relativePath.split(/[/?]/)[0]);
  return tab ? `/(tabs)/(${tab})/${relativePath}` : path;
}
