import { useState } from 'react';

import type { StreetRoute, TravelMode } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import type { ChosenCentre } from '@/hooks/useChosenCentre';
import { getQueryFailure, type RequestFailure } from '@/query/failure';
import { useStreetRoute } from '@/query/places';

export interface Directions {
  /** Null when there is no path, and undefined before the first reply. */
  route: StreetRoute | null | undefined;
  failure: RequestFailure | null;
  reloadRoute: () => void;
}

/** As the rider moves, the last route stays until a request from the new position succeeds. */
export function useDirections(
  mode: TravelMode,
  { centre: from, namedCentre }: ChosenCentre,
  to: SearchCentre,
): Directions {
  const query = useStreetRoute(from && { mode, from, to });
  const choiceKey = JSON.stringify([mode, namedCentre, to]);
  const [lastReply, setLastReply] = useState({ choiceKey, route: query.data });
  const hasNewRoute = query.isSuccess && query.data !== lastReply.route;
  if (hasNewRoute || choiceKey !== lastReply.choiceKey) {
    setLastReply({ choiceKey, route: query.data });
  }
  return {
    route: lastReply.route,
    failure: getQueryFailure(query),
    reloadRoute: () => void query.refetch(),
  };
}
