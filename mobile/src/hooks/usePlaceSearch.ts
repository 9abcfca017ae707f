import uniqBy from 'lodash/uniqBy';

import type { PlaceFilter, PlaceResult } from '@/core/places/types';
import { getQueryFailure, type RequestFailure } from '@/query/failure';
import { usePlacePages } from '@/query/places';

export interface PlaceSearch {
  /** The pages loaded so far, nearest first. */
  places: PlaceResult[];
  /** Null until the server has answered the current filter. */
  totalCount: number | null;
  failure: RequestFailure | null;
  hasNextPage: boolean;
  loadNextPage: () => void;
  /** Repeats the request that failed. */
  retryRequest: () => void;
  reloadResults: () => Promise<void>;
}

export function usePlaceSearch(filter: PlaceFilter | null): PlaceSearch {
  const query = usePlacePages(filter);
  const pages = query.data?.pages ?? [];
  // The previous radius's results stay while the new ones load, and pages overlap after an import.
  const places = uniqBy(
    pages.flatMap((page) => page.places),
    'id',
  ).filter(({ distanceM }) => filter && distanceM <= filter.radiusM);

  async function reloadResults(): Promise<void> {
    // Without `filter` the query has no function, and refetching would put it in the error state.
    if (filter) {
      await query.refetch();
    }
  }

  return {
    places,
    totalCount: query.isPlaceholderData ? null : (pages.at(-1)?.totalCount ?? null),
    failure: query.isFetching ? null : getQueryFailure(query),
    hasNextPage: query.hasNextPage,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching && !query.isError) {
        void query.fetchNextPage();
      }
    },
    retryRequest: () => void (query.isFetchNextPageError ? query.fetchNextPage() : reloadResults()),
    reloadResults,
  };
}
