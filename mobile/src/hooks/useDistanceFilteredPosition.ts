import { useState } from 'react';

import { getDistanceM, type Coordinate } from '@/core/geo';

const MIN_MOVEMENT_M = 75;

/** `position`, updated only when it has moved by `MIN_MOVEMENT_M`. */
export function useDistanceFilteredPosition(position: Coordinate | null): Coordinate | null {
  const [filteredPosition, setFilteredPosition] = useState(position);
  if (
    position &&
    (!filteredPosition || getDistanceM(position, filteredPosition) >= MIN_MOVEMENT_M)
  ) {
    setFilteredPosition(position);
    return position;
  }
  return position && filteredPosition;
}
