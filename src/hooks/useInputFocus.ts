import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Returns whether an input has focus, and its handlers, which also call the given ones. */
export function useInputFocus({ onFocus, onBlur }: FocusHandlers): [boolean, FocusHandlers] {
  const [isFocused, setIsFocused] = useState(false);
  return [
    isFocused,
    {
      onFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  ];
}
