/** Places as the server sends them and the cache keeps them. The schemas validate both. */
import { z } from 'zod';

import type { Coordinate } from '../geo';
import type { BilingualText } from '../language';
import { latitudeSchema, longitudeSchema, type SearchCentre } from '../searchCentre';

/** In the order of the category grid. */
export const PLACE_CATEGORIES = [
  'restaurant',
  'cafe',
  'food',
  'attraction',
  'shop',
  'supermarket',
  'hotel',
  'rail_station',
  'bank',
  'hospital',
  'school',
  'post_office',
  'bike_point',
] as const;
export const TRAVEL_MODES = ['walk', 'cycle'] as const;
export const REPORT_REASONS = ['spam', 'offensive', 'irrelevant', 'other'] as const;
export const STAR_RATINGS = [1, 2, 3, 4, 5];
export const MAX_COMMENT_LENGTH = 500;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];
export type TravelMode = (typeof TRAVEL_MODES)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];

/** With neither `category` nor `keyword`, every place in the circle matches. */
export interface PlaceFilter extends Coordinate {
  radiusM: number;
  category?: PlaceCategory;
  keyword?: string;
}

export interface ReviewInput {
  rating: number;
  comment: string | null;
}

export const placeIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** Any other scheme becomes null, so the app never opens or loads it. */
const webUrlSchema = z.url({ protocol: /^https?$/ });
const optionalWebUrlSchema = webUrlSchema.nullable().catch(null);
const instantSchema = z.iso.datetime({ offset: true });
const coordinateSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

const placePinSchema = z.object({
  id: placeIdSchema,
  nameEn: z.string(),
  nameZh: z.string(),
  // A newer server may send a category that this release does not know.
  category: z.enum(PLACE_CATEGORIES).catch('shop'),
});

const placeSchema = placePinSchema.extend({
  ...coordinateSchema.shape,
  rating: z.number().nullable(),
  ratingCount: z.number(),
  addressEn: z.string().nullable(),
  addressZh: z.string().nullable(),
  /** Minutes since Monday 00:00 in `timeZone`: sorted, apart, and split at Sunday midnight. */
  openingIntervals: z.array(z.object({ startMinute: z.int(), endMinute: z.int() })).nullable(),
  timeZone: z.string().nullable(),
});

const reviewSchema = z.object({
  id: z.string(),
  rating: z.number(),
  comment: z.string().nullable(),
  updatedAt: instantSchema,
});

export const ownReviewSchema = reviewSchema.extend({ isHidden: z.boolean() });

const photoSchema = z.object({
  url: webUrlSchema,
  pageUrl: optionalWebUrlSchema,
  author: z.string().nullable(),
  licence: z.string().nullable(),
});

const streetViewSchema = z.object({
  url: webUrlSchema,
  kind: z.enum(['picture', 'panorama', 'page']),
  credit: z.string().nullable(),
  capturedAt: instantSchema.nullable(),
  initialYaw: z.number(),
});

export const placeDetailSchema = placeSchema.extend({
  website: optionalWebUrlSchema,
  phone: z.string().nullable(),
  /** The source's own text, for hours that are not a weekly schedule. */
  hours: z.array(z.string()).nullable(),
  photos: z.array(photoSchema).catch([]),
  streetView: streetViewSchema.nullable().catch(null),
  /** The number of ratings of 1 to 5 stars. */
  starCounts: z.array(z.number()).length(STAR_RATINGS.length),
  reviews: z.array(reviewSchema),
  ownReview: ownReviewSchema.nullable(),
});

export const placePageSchema = z.object({
  totalCount: z.number(),
  places: z.array(placeSchema.extend({ distanceM: z.number() })),
});

/** `place` is set when `count` is 1. */
export const placeClusterSchema = coordinateSchema.extend({
  count: z.number(),
  place: placePinSchema.nullable(),
});

export const streetRouteSchema = z.object({
  distanceM: z.number(),
  durationMin: z.number(),
  polyline: z.array(z.tuple([latitudeSchema, longitudeSchema])),
});

export type PlacePin = z.infer<typeof placePinSchema>;
export type Place = z.infer<typeof placeSchema>;
export type PlaceDetail = z.infer<typeof placeDetailSchema>;
export type PlacePage = z.infer<typeof placePageSchema>;
export type PlaceResult = PlacePage['places'][number];
export type PlaceCluster = z.infer<typeof placeClusterSchema>;
export type OpeningInterval = NonNullable<Place['openingIntervals']>[number];
export type Photo = z.infer<typeof photoSchema>;
export type StreetView = z.infer<typeof streetViewSchema>;
export type Review = z.infer<typeof reviewSchema>;
export type OwnReview = z.infer<typeof ownReviewSchema>;
export type StreetRoute = z.infer<typeof streetRouteSchema>;

export function getPlaceName(place: PlacePin): BilingualText {
  return { en: place.nameEn, zh: place.nameZh };
}

/** An address that exists in one language only is used for both. */
export function getPlaceAddress({ addressEn, addressZh }: Place): BilingualText | null {
  const en = addressEn ?? addressZh;
  return en === null ? null : { en, zh: addressZh ?? en };
}

export function createPlaceCentre(place: Place): SearchCentre {
  return { label: getPlaceName(place), lat: place.lat, lon: place.lon };
}
