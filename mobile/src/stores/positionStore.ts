import { create } from 'zustand';

import type { Coordinate } from '@/core/geo';

interface PositionState {
  position: Coordinate | null;
  /** The device reported that it cannot provide a position. */
  isUnavailable: boolean;
}

/** The latest position, shared so that a screen opens with it. It is never saved. */
export const usePositionStore = create<PositionState>(() => ({
  position: null,
  isUnavailable: false,
}));
