import type { components } from '@/api/schema';
import type { IconName } from '@/components/common/Icon';

type LocationKind = components['schemas']['LocationKind'] | 'earlierChoice';

export const LOCATION_KIND_ICONS: Record<LocationKind, IconName> = {
  city: 'earth',
  district: 'map',
  village: 'home',
  estate: 'business',
  building: 'business',
  street: 'trail-sign',
  station: 'subway',
  pier: 'boat',
  airport: 'airplane',
  landmark: 'camera',
  park: 'leaf',
  nature: 'leaf',
  venue: 'ticket',
  mall: 'bag-handle',
  hospital: 'medkit',
  university: 'school',
  school: 'school',
  hotel: 'bed',
  restaurant: 'restaurant',
  shop: 'storefront',
  earlierChoice: 'time',
};

/** A newer server or feed may send a kind that this release does not know. */
export function toLocationKind(kind: string): LocationKind {
  return kind in LOCATION_KIND_ICONS ? (kind as LocationKind) : 'landmark';
}

export const SAVED_LOCATION_ICONS = { home: 'home', work: 'briefcase' } as const;
