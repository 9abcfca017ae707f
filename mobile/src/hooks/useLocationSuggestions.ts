import compact from 'lodash/compact';
import { useMemo } from 'react';

import { isInHongKong } from '@/core/geo';
import {
  mergeSuggestions,
  suggestLocations,
  type LocationSuggestion,
} from '@/core/locations/suggestLocations';
import { makeSearchKey } from '@/core/search/searchKey';
import type { SearchCentre } from '@/core/searchCentre';
import type { Timetable } from '@/core/timetable/types';
import { useGeocode } from '@/query/geocode';
import { useLocationsStore } from '@/stores/locationsStore';

import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { useTimetable } from './useTimetable';

/** `hongKong` ranks the rest of the world last; `world` follows the server's ranking. */
export type SearchScope = 'hongKong' | 'world';

export interface LocationSearch {
  searchText: string;
  suggestions: LocationSuggestion[];
  isWaitingForServer: boolean;
  /** The server is unreachable, so the suggestions come from the device alone. */
  isOffline: boolean;
}

/** These can be addresses that only the server knows, so offline nothing else finds them. */
function suggestEarlierChoices(
  timetable: Timetable,
  centres: SearchCentre[],
  searchText: string,
): LocationSuggestion[] {
  const key = makeSearchKey(timetable, searchText);
  return centres
    .filter(
      ({ label }) => key !== '' && makeSearchKey(timetable, label.en + label.zh).includes(key),
    )
    .map((centre) => ({ centre, kind: 'earlierChoice' }));
}

/** The timetable's stops and landmarks at once, joined by the server's results when they arrive. */
export function useLocationSuggestions(inputText: string, scope: SearchScope): LocationSearch {
  const timetable = useTimetable();
  const isOnline = useIsOnline();
  const { home, work, recents } = useLocationsStore();
  const searchText = inputText.trim();
  const debouncedText = useDebouncedValue(searchText);
  const geocode = useGeocode(debouncedText);
  const isDebouncing = debouncedText !== searchText;
  const serverSuggestions = isDebouncing ? undefined : geocode.data;

  const suggestions = useMemo(() => {
    const local = suggestLocations(timetable, searchText);
    const remote = serverSuggestions ?? [];
    const earlier = suggestEarlierChoices(timetable, compact([home, work, ...recents]), searchText);
    const remoteInHongKong = remote.filter(({ centre }) => isInHongKong(centre));
    return scope === 'world'
      ? mergeSuggestions(remote, local, earlier)
      : mergeSuggestions(local, remoteInHongKong, earlier, remote);
  }, [home, recents, scope, searchText, serverSuggestions, timetable, work]);

  return {
    searchText,
    suggestions,
    isWaitingForServer: isOnline && (isDebouncing || geocode.isLoading),
    isOffline: !isOnline || geocode.isError,
  };
}
