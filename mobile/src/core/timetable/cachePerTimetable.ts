import type { Timetable } from './types';

/** Wraps `build` so that it runs once for each timetable. The value is freed with the timetable. */
export function cachePerTimetable<Value extends object>(
  build: (timetable: Timetable) => Value,
): (timetable: Timetable) => Value {
  const values = new WeakMap<Timetable, Value>();
  return (timetable) => {
    let value = values.get(timetable);
    if (!value) {
      value = build(timetable);
      values.set(timetable, value);
    }
    return value;
  };
}
