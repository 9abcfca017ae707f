/** A route in a link: `/route/1001?direction=2&stopId=4001`. */
import { findVisit, getPatternChoices } from '@/core/timetable/routeDetail';
import type { Pattern, Timetable } from '@/core/timetable/types';

import type { LinkParams } from './centreParams';

/**
 * The first pattern of the direction that calls at `stopId`, else its main one.
 * Undefined when the timetable has no such route or direction.
 */
export function parseRouteParams(
  timetable: Timetable,
  { routeId, direction, stopId }: LinkParams,
): Pattern | undefined {
  const route = typeof routeId === 'string' ? timetable.routesById.get(routeId) : undefined;
  const main = route?.patterns.find(
    (pattern) => direction === undefined || String(pattern.direction) === direction,
  );
  if (!route || !main || typeof stopId !== 'string') {
    return main;
  }
  const choices = getPatternChoices(route, main.direction);
  return choices.find((pattern) => findVisit(timetable, pattern, stopId)?.canBoard) ?? main;
}
