import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/**
 * Returns the width of a view and its `onLayout` handler. Until the first layout, the width is
 * that of the screen less `expectedInset` on each side.
 */
export function useMeasuredWidth(
  expectedInset: number,
): [number, (event: LayoutChangeEvent) => void] {
  const screenWidth = useSafeAreaFrame().width;
  const [width, setWidth] = useState(0);
  return [
    width || screenWidth - 2 * expectedInset,
    (event) => setWidth(event.nativeEvent.layout.width),
  ];
}
