import { useState } from 'react';

import { getDistanceM, type Coordinate } from '@/core/geo';

const MIN_MOVEMENT_M = 75;

/** `position`, ignoring movements too small to be worth a new request. */
export function useSettledPosition(position: Coordinate | null): Coordinate | null {
  const [settledPosition, setSettledPosition] = useState(position);
  if (position && (!settledPosition || getDistanceM(position, settledPosition) >= MIN_MOVEMENT_M)) {
    setSettledPosition(position);
    return position;
  }
  return position && settledPosition;
}
