import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { OwnReview, PlaceDetail, ReportReason, ReviewInput } from '@/core/places/types';
import { useServices } from '@/services/ServicesContext';
import { cachePlace } from '@/stores/placeCacheStore';

import { PLACE_DETAIL_QUERY_KEY, PLACES_QUERY_KEY } from './places';

/** Shows a saved change at once, even if the reload of the ratings that follows then fails. */
function usePlaceUpdate(place: PlaceDetail): (changes: Partial<PlaceDetail>) => void {
  const queryClient = useQueryClient();
  return (changes) => {
    const updatedPlace = { ...place, ...changes };
    cachePlace(updatedPlace);
    // A link can name the place by the id of another that an import merged into it.
    queryClient.setQueriesData<PlaceDetail | null>({ queryKey: PLACE_DETAIL_QUERY_KEY }, (data) =>
      data?.id === place.id ? updatedPlace : undefined,
    );
    void queryClient.invalidateQueries({ queryKey: PLACES_QUERY_KEY });
  };
}

export function useSaveReview(
  place: PlaceDetail,
): UseMutationResult<OwnReview, Error, ReviewInput> {
  const { places } = useServices();
  const updatePlace = usePlaceUpdate(place);
  return useMutation({
    mutationFn: (review) => places.saveReview(place.id, review),
    onSuccess: (ownReview) => updatePlace({ ownReview }),
  });
}

export function useDeleteReview(place: PlaceDetail): UseMutationResult<void, Error, void> {
  const { places } = useServices();
  const updatePlace = usePlaceUpdate(place);
  return useMutation({
    mutationFn: () => places.deleteReview(place.id),
    onSuccess: () => updatePlace({ ownReview: null }),
  });
}

export function useReportReview(
  place: PlaceDetail,
  reviewId: string,
): UseMutationResult<void, Error, ReportReason> {
  const { places } = useServices();
  const updatePlace = usePlaceUpdate(place);
  return useMutation({
    mutationFn: (reason) => places.reportReview(reviewId, reason),
    onSuccess: () => updatePlace({ reviews: place.reviews.filter(({ id }) => id !== reviewId) }),
  });
}
