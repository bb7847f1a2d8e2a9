import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, `Infinity` until measured, and the `onLayout` handler that measures it. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(Infinity);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view on an inactive screen reports a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return [width, handleLayout];
}
