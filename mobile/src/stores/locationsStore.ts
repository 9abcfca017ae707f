import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { formatCoordinate } from '@/core/geo';
import { searchCentreSchema, type SearchCentre } from '@/core/searchCentre';

import { createListSchema, createPersistedStore } from './persistedStore';

const MAX_RECENT_COUNT = 8;

export const SAVED_LOCATION_NAMES = ['home', 'work'] as const;
export type SavedLocationName = (typeof SAVED_LOCATION_NAMES)[number];

export const useLocationsStore = createPersistedStore(
  'dimgo.locations',
  z.object({
    home: searchCentreSchema.nullable().catch(null),
    work: searchCentreSchema.nullable().catch(null),
    /** Most recent first. */
    recents: createListSchema(searchCentreSchema),
  }),
);

export function addRecentLocation(centre: SearchCentre): void {
  useLocationsStore.setState(({ recents }) => ({
    recents: uniqBy([centre, ...recents], formatCoordinate).slice(0, MAX_RECENT_COUNT),
  }));
}

export function setSavedLocation(name: SavedLocationName, centre: SearchCentre | null): void {
  useLocationsStore.setState({ [name]: centre });
}
