import { useState } from 'react';

/** `value`, except that it stays as it was for as long as `isHeld`. */
export function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [heldValue, setHeldValue] = useState(value);
  if (!isHeld && heldValue !== value) {
    setHeldValue(value);
  }
  return isHeld ? heldValue : value;
}
