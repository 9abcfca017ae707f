import { isInHongKong, type Coordinate } from '@/core/geo';

import { useCurrentLocation } from './useCurrentLocation';

/** The rider's position if it is known and in Hong Kong. Elsewhere, no stop counts as nearest. */
export function useLocalPosition(): Coordinate | null {
  const { position } = useCurrentLocation();
  return position && isInHongKong(position) ? position : null;
}
