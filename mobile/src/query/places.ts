import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getDistanceM } from '@/core/geo';
import type { ClusterGrid } from '@/core/places/clusterGrid';
import type {
  PlaceCluster,
  PlaceDetail,
  PlaceFilter,
  PlacePage,
  PlaceResult,
  StreetRoute,
} from '@/core/places/types';
import { MS_PER_MINUTE } from '@/core/time';
import type { StreetRouteQuery } from '@/services/places';
import { useServices } from '@/services/ServicesContext';
import { cachePlace, removeCachedPlace } from '@/stores/placeCacheStore';
import { MIN_RADIUS_M } from '@/stores/settingsStore';

export const PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const STALE_TIME_MS = 5 * MS_PER_MINUTE;
const MAX_SIMILAR_CENTRE_DISTANCE_M = 500;

/** Every query whose reply holds a rating starts with this key. */
export const PLACES_QUERY_KEY = ['places'] as const;
export const PLACE_DETAIL_QUERY_KEY = [...PLACES_QUERY_KEY, 'detail'];

/** Whether the results of `previous` can stay on screen while those of `filter` load. */
function isSimilarFilter(filter: PlaceFilter | null, previous?: PlaceFilter | null): boolean {
  return Boolean(
    filter &&
    previous &&
    filter.category === previous.category &&
    filter.keyword === previous.keyword &&
    getDistanceM(filter, previous) < MAX_SIMILAR_CENTRE_DISTANCE_M,
  );
}

export function usePlacePages(
  filter: PlaceFilter | null,
): UseInfiniteQueryResult<InfiniteData<PlacePage>> {
  const { places } = useServices();
  return useInfiniteQuery({
    queryKey: [...PLACES_QUERY_KEY, 'search', filter] as const,
    queryFn: filter
      ? ({ pageParam, signal }) =>
          places.searchPlaces({ ...filter, offset: pageParam, limit: PAGE_SIZE }, signal)
      : skipToken,
    initialPageParam: 0,
    getNextPageParam: (page: PlacePage, _pages, offset: number) =>
      offset + PAGE_SIZE < page.totalCount ? offset + PAGE_SIZE : null,
    placeholderData: (pages, query) =>
      isSimilarFilter(filter, query?.queryKey[2]) ? pages : undefined,
    staleTime: STALE_TIME_MS,
  });
}

export function usePlaceClusters(
  filter: PlaceFilter,
  grid: ClusterGrid,
): UseQueryResult<PlaceCluster[]> {
  const { places } = useServices();
  return useQuery({
    queryKey: ['placeClusters', filter, grid] as const,
    queryFn: ({ signal }) => places.listClusters({ ...filter, ...grid }, signal),
    placeholderData: (clusters, query) =>
      isSimilarFilter(filter, query?.queryKey[1]) ? clusters : undefined,
    staleTime: STALE_TIME_MS,
  });
}

/** The matches nearest to a tapped marker, with their distances from the centre of `filter`. */
export function useClusterPlaces(
  filter: PlaceFilter,
  { lat, lon, count }: PlaceCluster,
): UseQueryResult<PlaceResult[]> {
  const { places } = useServices();
  const limit = Math.min(count, MAX_PAGE_SIZE);
  const query = { ...filter, lat, lon, radiusM: MIN_RADIUS_M, offset: 0, limit };
  return useQuery({
    queryKey: [...PLACES_QUERY_KEY, 'cluster', query],
    queryFn: ({ signal }) => places.searchPlaces(query, signal),
    select: (page) =>
      page.places
        .map((place) => ({ ...place, distanceM: getDistanceM(filter, place) }))
        .filter(({ distanceM }) => distanceM <= filter.radiusM),
  });
}

/** Writes each reply to the offline cache. The data is null for an unknown `placeId`. */
export function usePlaceQuery(placeId: string | undefined): UseQueryResult<PlaceDetail | null> {
  const { places } = useServices();

  async function fetchPlace(id: string, signal: AbortSignal): Promise<PlaceDetail | null> {
    const place = await places.getPlace(id, signal);
    if (place) {
      cachePlace(place);
    } else {
      removeCachedPlace(id);
    }
    return place;
  }

  return useQuery({
    queryKey: [...PLACE_DETAIL_QUERY_KEY, placeId],
    queryFn: placeId ? ({ signal }) => fetchPlace(placeId, signal) : skipToken,
  });
}

/** The data is null when there is no path. */
export function useStreetRoute(query: StreetRouteQuery | null): UseQueryResult<StreetRoute | null> {
  const { places } = useServices();
  return useQuery({
    queryKey: ['streetRoute', query],
    queryFn: query ? ({ signal }) => places.getStreetRoute(query, signal) : skipToken,
    staleTime: Infinity,
  });
}
