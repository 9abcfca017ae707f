import { useState } from 'react';

import type { Coordinate } from '@/core/geo';
import type { LocationChoice, SearchCentre } from '@/core/searchCentre';
import { createCurrentLocationCentre } from '@/translations/locationNames';

import { useCurrentLocation } from './useCurrentLocation';
import { useDistanceFilteredPosition } from './useDistanceFilteredPosition';
import { useIsScreenVisible } from './useIsScreenVisible';

export interface ChosenCentre {
  /** Null while locating, and when there is neither a position nor a fallback. */
  centre: SearchCentre | null;
  /** `centre`, unless that is the current location. */
  namedCentre: SearchCentre | null;
  isLocating: boolean;
  canUseLocation: boolean;
  userPosition: Coordinate | null;
  setChoice: (choice: LocationChoice) => void;
}

/** The point that the rider chose. `fallback` replaces a denied or unavailable current location. */
export function useChosenCentre(
  initialChoice: LocationChoice,
  fallback: SearchCentre | null,
): ChosenCentre {
  const [choice, setChoice] = useState(initialChoice);
  const shouldRequestPermission = useIsScreenVisible() && choice === 'current';
  const { status, position } = useCurrentLocation({ shouldRequestPermission });
  const filteredPosition = useDistanceFilteredPosition(position);
  const canUseLocation = status !== 'denied' && status !== 'unavailable';
  const fallbackInUse = canUseLocation ? null : fallback;
  const namedCentre = choice === 'current' ? fallbackInUse : choice;
  const centre = namedCentre ?? (filteredPosition && createCurrentLocationCentre(filteredPosition));

  return {
    centre,
    namedCentre,
    isLocating: centre === null && canUseLocation,
    canUseLocation,
    userPosition: position,
    setChoice,
  };
}
