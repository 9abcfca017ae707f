import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

export const SEARCH_DEBOUNCE_MS = 250;

/** `value`, once it has stayed unchanged for 250 ms. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const [scheduleUpdate] = useState(() => debounce(setDebouncedValue, SEARCH_DEBOUNCE_MS));

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);

  return debouncedValue;
}
