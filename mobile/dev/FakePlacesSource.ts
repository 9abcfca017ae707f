import { AxiosError, AxiosHeaders } from 'axios';
import groupBy from 'lodash/groupBy';
import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { getDistanceM, METRES_PER_LATITUDE_DEGREE } from '@/core/geo';
import type { ClusterGrid } from '@/core/places/clusterGrid';
import {
  placeDetailSchema,
  STAR_RATINGS,
  type OwnReview,
  type PlaceCluster,
  type PlaceDetail,
  type PlaceFilter,
  type PlacePage,
  type PlaceResult,
  type ReportReason,
  type ReviewInput,
  type StreetRoute,
} from '@/core/places/types';
import type { PlacePageQuery, PlacesSource, StreetRouteQuery } from '@/services/places';

const METRES_PER_MINUTE = { walk: 80, cycle: 240 };

/** A café at Tsim Sha Tsui station with nothing but a name, until `fields` add more. */
export function createFakePlace(
  fields: Partial<PlaceDetail> & Pick<PlaceDetail, 'id' | 'nameEn'>,
): PlaceDetail {
  return {
    nameZh: fields.nameEn,
    category: 'cafe',
    lat: 22.2975,
    lon: 114.1722,
    rating: null,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
    addressEn: null,
    addressZh: null,
    website: null,
    phone: null,
    hours: null,
    openingIntervals: null,
    timeZone: 'Asia/Hong_Kong',
    photos: [],
    streetView: null,
    reviews: [],
    ownReview: null,
    ...fields,
  };
}

/** The place as the server would send it: validated, and rated from its reviews. */
function preparePlaceReply(place: PlaceDetail): PlaceDetail {
  const ratings = [...place.reviews, place.ownReview].flatMap((review) => review?.rating ?? []);
  return placeDetailSchema.parse({
    ...place,
    rating: ratings.length > 0 ? round(mean(ratings), 1) : null,
    ratingCount: ratings.length,
    starCounts: STAR_RATINGS.map((stars) => ratings.filter((rating) => rating === stars).length),
  });
}

/** Answers from `places` in memory. Its routes are straight lines. */
export class FakePlacesSource implements PlacesSource {
  places: PlaceDetail[] = [];
  /** How every request fails: no network, no reply within the timeout, or this HTTP status. */
  failure: 'unreachable' | 'slow' | number | null = null;
  hasPath = true;
  readonly searches: PlacePageQuery[] = [];
  readonly routeQueries: StreetRouteQuery[] = [];
  readonly reports: { reviewId: string; reason: ReportReason }[] = [];

  async searchPlaces(query: PlacePageQuery): Promise<PlacePage> {
    this.searches.push(query);
    await this.simulateFailure();
    const matches = this.findMatches(query);
    const places = matches.slice(query.offset, query.offset + query.limit);
    return { totalCount: matches.length, places };
  }

  async listClusters(query: PlaceFilter & ClusterGrid): Promise<PlaceCluster[]> {
    await this.simulateFailure();
    const cellDegrees = query.cellSizeM / METRES_PER_LATITUDE_DEGREE;
    const cells = groupBy(this.findMatches(query), ({ lat, lon }) =>
      [lat - query.lat, lon - query.lon].map((degrees) => Math.round(degrees / cellDegrees)),
    );
    return Object.values(cells).map((places) => ({
      lat: meanBy(places, 'lat'),
      lon: meanBy(places, 'lon'),
      count: places.length,
      place: places.length === 1 ? places[0] : null,
    }));
  }

  async getPlace(placeId: string): Promise<PlaceDetail | null> {
    await this.simulateFailure();
    const place = this.places.find(({ id }) => id === placeId);
    return place ? preparePlaceReply(place) : null;
  }

  async getStreetRoute(query: StreetRouteQuery): Promise<StreetRoute | null> {
    this.routeQueries.push(query);
    await this.simulateFailure();
    if (!this.hasPath) {
      return null;
    }
    const distanceM = Math.round(getDistanceM(query.from, query.to));
    return {
      distanceM,
      durationMin: Math.ceil(distanceM / METRES_PER_MINUTE[query.mode]),
      polyline: [query.from, query.to].map(({ lat, lon }) => [lat, lon]),
    };
  }

  async saveReview(placeId: string, review: ReviewInput): Promise<OwnReview> {
    await this.simulateFailure();
    const updatedAt = new Date().toISOString();
    const ownReview = { ...review, id: `own-${placeId}`, updatedAt, isHidden: false };
    this.setOwnReview(placeId, ownReview);
    return ownReview;
  }

  async deleteReview(placeId: string): Promise<void> {
    await this.simulateFailure();
    this.setOwnReview(placeId, null);
  }

  async reportReview(reviewId: string, reason: ReportReason): Promise<void> {
    await this.simulateFailure();
    this.reports.push({ reviewId, reason });
    this.places = this.places.map((place) => ({
      ...place,
      reviews: place.reviews.filter(({ id }) => id !== reviewId),
    }));
  }

  private setOwnReview(placeId: string, ownReview: OwnReview | null): void {
    this.places = this.places.map((place) =>
      place.id === placeId ? { ...place, ownReview } : place,
    );
  }

  private findMatches({ radiusM, category, keyword = '', ...centre }: PlaceFilter): PlaceResult[] {
    const matches = this.places
      .filter((place) => !category || place.category === category)
      .filter((place) =>
        `${place.nameEn} ${place.nameZh}`.toLowerCase().includes(keyword.toLowerCase()),
      )
      .map((place) => ({ ...preparePlaceReply(place), distanceM: getDistanceM(centre, place) }))
      .filter(({ distanceM }) => distanceM <= radiusM);
    return sortBy(matches, 'distanceM');
  }

  private async simulateFailure(): Promise<void> {
    const { failure } = this;
    if (failure === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
      throw new AxiosError(`timeout of ${REQUEST_TIMEOUT_MS} ms exceeded`, AxiosError.ETIMEDOUT);
    }
    if (failure === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    if (failure !== null) {
      const config = { headers: new AxiosHeaders() };
      const response = { status: failure, statusText: '', data: {}, headers: {}, config };
      throw new AxiosError(`status ${failure}`, undefined, config, undefined, response);
    }
  }
}
