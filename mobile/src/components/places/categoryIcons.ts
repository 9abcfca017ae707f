import type { IconName } from '@/components/common/Icon';
import type { PlaceCategory } from '@/core/places/types';

export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  restaurant: 'restaurant',
  cafe: 'cafe',
  food: 'fast-food',
  attraction: 'camera',
  shop: 'bag-handle',
  supermarket: 'cart',
  hotel: 'bed',
  rail_station: 'subway',
  bank: 'card',
  hospital: 'medkit',
  school: 'school',
  post_office: 'mail',
  bike_point: 'bicycle',
};
