import { create } from 'zustand';

import type { Coordinate } from '@/core/geo';
import { MS_PER_MINUTE } from '@/core/time';
import type { LocationService } from '@/services/location';

/** After this long without a watch, the rider can be several stations from the stored position. */
const MAX_UNWATCHED_DURATION_MS = 5 * MS_PER_MINUTE;

interface PositionState {
  position: Coordinate | null;
  /** The device reported that it cannot provide a position. */
  isUnavailable: boolean;
  watchCount: number;
  /** When a watch last stopped, by the device's clock. */
  watchStoppedAtMs: number;
}

/** The latest position, shared so that a screen opens with it. It is never saved. */
export const usePositionStore = create<PositionState>(() => ({
  position: null,
  isUnavailable: false,
  watchCount: 0,
  watchStoppedAtMs: 0,
}));

export function reportPositionUnavailable(): void {
  usePositionStore.setState({ position: null, isUnavailable: true });
}

/** Keeps the stored position current. Returns a function that stops. */
export function startPositionWatch(location: LocationService): () => void {
  const { watchCount, watchStoppedAtMs } = usePositionStore.getState();
  if (watchCount === 0 && Date.now() - watchStoppedAtMs > MAX_UNWATCHED_DURATION_MS) {
    usePositionStore.setState({ position: null, isUnavailable: false });
  }
  usePositionStore.setState({ watchCount: watchCount + 1 });
  const stopWatch = location.watchPosition(
    (position) => usePositionStore.setState({ position, isUnavailable: false }),
    reportPositionUnavailable,
  );
  return () => {
    stopWatch();
    usePositionStore.setState((state) => ({
      watchCount: state.watchCount - 1,
      watchStoppedAtMs: Date.now(),
    }));
  };
}
