import { useEffect } from 'react';

import type { Coordinate } from '@/core/geo';
import { usePermission } from '@/query/permissions';
import { useServices } from '@/services/ServicesContext';
import {
  reportPositionUnavailable,
  startPositionWatch,
  usePositionStore,
} from '@/stores/positionStore';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Indoors and underground, the device reports neither a position nor an error. */
export const LOCATION_TIMEOUT_MS = 15_000;

type CurrentLocation =
  | { status: 'located'; position: Coordinate }
  | { status: 'undetermined' | 'locating' | 'denied' | 'unavailable'; position: null };

/**
 * Follows the rider while the screen is visible.
 * With `shouldRequestPermission`, it also asks for the permission if the rider has not yet decided.
 */
export function useCurrentLocation({ shouldRequestPermission = false } = {}): CurrentLocation {
  const { location } = useServices();
  const { state: permission, request } = usePermission('location');
  const position = usePositionStore((state) => state.position);
  const isUnavailable = usePositionStore((state) => state.isUnavailable);
  const isWatching = useIsScreenVisible() && permission === 'granted';
  const isWaiting = isWatching && position === null;

  useEffect(() => {
    if (shouldRequestPermission && permission === 'undetermined') {
      void request();
    }
  }, [permission, request, shouldRequestPermission]);

  useEffect(() => {
    if (isWatching) {
      return startPositionWatch(location);
    }
  }, [isWatching, location]);

  useEffect(() => {
    if (isWaiting) {
      const timeout = setTimeout(reportPositionUnavailable, LOCATION_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [isWaiting]);

  if (permission === 'denied' || permission === 'undetermined') {
    return { status: permission, position: null };
  }
  if (position) {
    return { status: 'located', position };
  }
  return { status: isUnavailable ? 'unavailable' : 'locating', position: null };
}
