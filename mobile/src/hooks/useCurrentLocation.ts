import { useEffect } from 'react';

import type { Coordinate } from '@/core/geo';
import { usePermission } from '@/query/permissions';
import { useServices } from '@/services/ServicesContext';
import { usePositionStore } from '@/stores/positionStore';

import { useIsScreenVisible } from './useIsScreenVisible';

export type CurrentLocation =
  | { status: 'located'; position: Coordinate }
  | { status: 'undetermined' | 'locating' | 'denied' | 'unavailable'; position: null };

/**
 * Follows the rider while the screen is visible.
 * With `shouldRequestPermission`, it also asks for the permission if the rider has not yet decided.
 */
export function useCurrentLocation({ shouldRequestPermission = false } = {}): CurrentLocation {
  const { location } = useServices();
  const { state: permission, request } = usePermission('location');
  const { position, isUnavailable } = usePositionStore();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (shouldRequestPermission && permission === 'undetermined') {
      void request();
    }
  }, [permission, request, shouldRequestPermission]);

  useEffect(() => {
    if (isVisible && permission === 'granted') {
      return location.watchPosition(
        (newPosition) => usePositionStore.setState({ position: newPosition, isUnavailable: false }),
        () => usePositionStore.setState({ position: null, isUnavailable: true }),
      );
    }
  }, [isVisible, location, permission]);

  if (permission === 'denied' || permission === 'undetermined') {
    return { status: permission, position: null };
  }
  if (position) {
    return { status: 'located', position };
  }
  return { status: isUnavailable ? 'unavailable' : 'locating', position: null };
}
