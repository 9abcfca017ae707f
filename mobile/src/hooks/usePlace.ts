import { placeIdSchema, type PlaceDetail } from '@/core/places/types';
import { getQueryFailure, type RequestFailure } from '@/query/failure';
import { usePlaceQuery } from '@/query/places';

import { useCachedPlaces } from './useCachedPlaces';
import { useIsOnline } from './useIsOnline';

export interface PlaceState {
  /** The server's reply, or else the saved copy. Null when no such place exists. */
  place: PlaceDetail | null | undefined;
  /** When `place` came from the server. */
  savedAtMs: number;
  /** Why `place` is missing or may be out of date. */
  failure: RequestFailure | null;
  reloadPlace: () => Promise<unknown>;
}

/** `placeIdParam` comes from a link, and may be malformed. */
export function usePlace(placeIdParam: unknown): PlaceState {
  const placeId = placeIdSchema.safeParse(placeIdParam).data;
  const query = usePlaceQuery(placeId);
  const isOnline = useIsOnline();
  const cached = useCachedPlaces().find(({ place }) => place.id === (query.data?.id ?? placeId));
  const failure = isOnline ? getQueryFailure(query) : 'unreachable';
  // After a failure only the cache is used, because the query has no 24-hour limit.
  const reply = failure ? undefined : query.data;
  const isUnknown = placeId === undefined || query.data === null;

  return {
    place: isUnknown ? null : (reply ?? cached?.place),
    savedAtMs: cached?.savedAtMs ?? query.dataUpdatedAt,
    failure,
    reloadPlace: query.refetch,
  };
}
