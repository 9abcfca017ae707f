import { useMemo } from 'react';

import { isInHongKong } from '@/core/geo';
import {
  mergeSuggestions,
  suggestLocations,
  type LocationSuggestion,
} from '@/core/locations/suggestLocations';
import { useGeocode } from '@/query/geocode';

import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { useTimetable } from './useTimetable';

/** `hongKong` ranks the rest of the world last; `world` follows the server's ranking. */
export type SearchScope = 'hongKong' | 'world';

export interface LocationSearch {
  searchText: string;
  suggestions: LocationSuggestion[];
  isWaitingForServer: boolean;
  /** The server is out of reach, so the suggestions come from the timetable alone. */
  isOffline: boolean;
}

/** The timetable's stops and landmarks at once, joined by the server's results when they arrive. */
export function useLocationSuggestions(inputText: string, scope: SearchScope): LocationSearch {
  const timetable = useTimetable();
  const isOnline = useIsOnline();
  const searchText = inputText.trim();
  const debouncedText = useDebouncedValue(searchText);
  const geocode = useGeocode(debouncedText);
  const isDebouncing = debouncedText !== searchText;
  const serverSuggestions = isDebouncing ? undefined : geocode.data;

  const suggestions = useMemo(() => {
    const local = suggestLocations(timetable, searchText);
    const remote = serverSuggestions ?? [];
    return scope === 'world'
      ? mergeSuggestions(remote, local)
      : mergeSuggestions(
          local,
          remote.filter(({ centre }) => isInHongKong(centre)),
          remote,
        );
  }, [scope, searchText, serverSuggestions, timetable]);

  return {
    searchText,
    suggestions,
    isWaitingForServer: isOnline && (isDebouncing || geocode.isLoading),
    isOffline: !isOnline || geocode.isError,
  };
}
