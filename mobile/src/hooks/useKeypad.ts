import { useCallback, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

interface Keypad {
  inputRef: RefObject<TextInput | null>;
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The state of an in-app keypad. Android's back button closes it, as it does the system keyboard. */
export function useKeypad(): Keypad {
  const inputRef = useRef<TextInput>(null);
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => {
    inputRef.current?.blur();
    setIsOpen(false);
  }, []);

  useHardwareBack(isOpen ? close : null);

  return { inputRef, isOpen, open, close };
}
