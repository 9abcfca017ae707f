import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';

import { formatCoordinate } from '@/core/geo';
import type { SearchCentre } from '@/core/searchCentre';
import { useLocationsStore } from '@/stores/locationsStore';

/** The recent choices other than Home and Work, which have rows of their own. */
export function useRecentLocations(): SearchCentre[] {
  const { home, work, recents } = useLocationsStore();
  return differenceBy(recents, compact([home, work]), formatCoordinate);
}
