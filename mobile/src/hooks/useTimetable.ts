import { createContext, useContext } from 'react';

import type { Timetable } from '@/core/timetable/types';

export const TimetableContext = createContext<Timetable | null>(null);

/** The installed timetable. Its identity changes when an update is installed. */
export function useTimetable(): Timetable {
  const timetable = useContext(TimetableContext);
  if (!timetable) {
    throw new Error('useTimetable requires a TimetableContext provider; see TimetableProvider');
  }
  return timetable;
}
