import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { getRefusalStatus } from '@/api/client';
import type { components } from '@/api/schema';
import { formatCoordinate, type Coordinate } from '@/core/geo';
import type { ClusterGrid } from '@/core/places/clusterGrid';
import {
  ownReviewSchema,
  placeClusterSchema,
  placeDetailSchema,
  placePageSchema,
  streetRouteSchema,
  type OwnReview,
  type PlaceCluster,
  type PlaceDetail,
  type PlaceFilter,
  type PlacePage,
  type ReportReason,
  type ReviewInput,
  type StreetRoute,
  type TravelMode,
} from '@/core/places/types';
import { ensureInstallationKey, useInstallationStore } from '@/stores/installationStore';

export type PlacePageQuery = PlaceFilter & { offset: number; limit: number };

export interface StreetRouteQuery {
  mode: TravelMode;
  from: Coordinate;
  to: Coordinate;
}

/** Every method rejects on failure and on timeout. `getRefusalStatus` tells a 4xx from the rest. */
export interface PlacesSource {
  /** Nearest first. */
  searchPlaces(query: PlacePageQuery, signal?: AbortSignal): Promise<PlacePage>;
  listClusters(query: PlaceFilter & ClusterGrid, signal?: AbortSignal): Promise<PlaceCluster[]>;
  /** Null when no place has `placeId`. */
  getPlace(placeId: string, signal?: AbortSignal): Promise<PlaceDetail | null>;
  /** Null when no path connects the two points. */
  getStreetRoute(query: StreetRouteQuery, signal?: AbortSignal): Promise<StreetRoute | null>;
  /** Creates or replaces this installation's review. */
  saveReview(placeId: string, review: ReviewInput): Promise<OwnReview>;
  deleteReview(placeId: string): Promise<void>;
  reportReview(reviewId: string, reason: ReportReason): Promise<void>;
}

type ApiSchemas = components['schemas'];

/** Compiles only while the generated type of `reply` fits `schema`, which then checks the data. */
async function parseReply<Data>(
  schema: z.ZodType<Data>,
  reply: Promise<{ data: NoInfer<Data> }>,
): Promise<Data> {
  return schema.parse((await reply).data);
}

function convertNotFoundToNull(error: unknown): null {
  if (getRefusalStatus(error) === 404) {
    return null;
  }
  throw error;
}

function createKeyConfig(installationKey: string | null): AxiosRequestConfig {
  return installationKey ? { headers: { 'X-Installation-Key': installationKey } } : {};
}

export function createPlacesSource(api: AxiosInstance): PlacesSource {
  const getPlacePath = (placeId: string): string => `/places/${encodeURIComponent(placeId)}`;

  return {
    searchPlaces: (params, signal) =>
      parseReply(
        placePageSchema,
        api.get<ApiSchemas['PlaceSearchResult']>('/places/search', { params, signal }),
      ),

    listClusters: (params, signal) =>
      parseReply(
        z.array(placeClusterSchema),
        api.get<ApiSchemas['PlaceCluster'][]>('/places/clusters', { params, signal }),
      ),

    getPlace: (placeId, signal) =>
      parseReply(
        placeDetailSchema,
        api.get<ApiSchemas['PlaceDetail']>(getPlacePath(placeId), {
          ...createKeyConfig(useInstallationStore.getState().installationKey),
          signal,
        }),
      ).catch(convertNotFoundToNull),

    getStreetRoute: ({ mode, from, to }, signal) =>
      parseReply(
        streetRouteSchema,
        api.get<ApiSchemas['StreetRoute']>('/route', {
          params: { mode, from: formatCoordinate(from), to: formatCoordinate(to) },
          signal,
        }),
      ).catch(convertNotFoundToNull),

    saveReview: (placeId, review) =>
      parseReply(
        ownReviewSchema,
        api.put<ApiSchemas['OwnReview']>(
          `${getPlacePath(placeId)}/review`,
          review satisfies ApiSchemas['ReviewInput'],
          createKeyConfig(ensureInstallationKey()),
        ),
      ),

    deleteReview: async (placeId) => {
      await api.delete(`${getPlacePath(placeId)}/review`, createKeyConfig(ensureInstallationKey()));
    },

    reportReview: async (reviewId, reason) => {
      await api.post(
        `/reviews/${encodeURIComponent(reviewId)}/reports`,
        { reason } satisfies ApiSchemas['ReportInput'],
        createKeyConfig(ensureInstallationKey()),
      );
    },
  };
}
