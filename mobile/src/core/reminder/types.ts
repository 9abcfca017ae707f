/** Distances named `…AlongM` are metres along the ride, from its first stop. */
import { z } from 'zod';

import type { Coordinate } from '../geo';

/** One position from the device. */
export interface PositionFix extends Coordinate {
  accuracyM: number;
  timeMs: number;
}

/** The part of a pattern that the rider travels. It needs no timetable, which can be replaced. */
const rideSchema = z.object({
  /** `corridorM` is how far from the segment that ends at a point the vehicle can be. */
  points: z
    .array(
      z.object({ lat: z.number(), lon: z.number(), alongM: z.number(), corridorM: z.number() }),
    )
    .min(2),
  stops: z.array(z.object({ alongM: z.number(), offsetSeconds: z.number() })).min(2),
  /** When the vehicle is due to leave the first stop; null if the rider may be on board already. */
  boardingTimeMs: z.number().nullable(),
});

export type Ride = z.infer<typeof rideSchema>;

/** A position on the ride that explains the latest fixes, which have advanced from `startAlongM`. */
const candidateSchema = z.object({ startAlongM: z.number(), alongM: z.number() });

export type Candidate = z.infer<typeof candidateSchema>;

const progressSchema = z.object({
  /** The confirmed position, which never decreases. It is 0 until the vehicle has moved. */
  alongM: z.number(),
  /** When the rider was last at `alongM`. Estimates by time count from here. */
  confirmedAtMs: z.number(),
  /** The time of the latest accurate fix, on the ride or not. */
  lastFixMs: z.number().nullable(),
  candidates: z.array(candidateSchema),
});

export type Progress = z.infer<typeof progressSchema>;

export const reminderSchema = z.object({
  ride: rideSchema,
  progress: progressSchema,
  startedAtMs: z.number(),
  /** The alert that the system will show unless positions postpone it; null once it was shown. */
  pendingAlert: z.object({ dueAtMs: z.number(), scheduledAtMs: z.number() }).nullable(),
});

export type Reminder = z.infer<typeof reminderSchema>;
