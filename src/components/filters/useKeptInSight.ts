import {createContext, use, useEffect, useRef} from 'react';
import type {LayoutChangeEvent, LayoutRectangle} from 'react-native';

/** Scrolls a row until that chip is in sight. Null in a row that does not scroll. */
export const ScrollToChip = createContext<
  ((chip: LayoutRectangle) => void) | null
>(null);

/** Gives a chip's `onLayout`. Its row scrolls to it when it is selected, and again if it then grows or moves. */
export function useKeptInSight(
  isSelected: boolean,
): (event: LayoutChangeEvent) => void {
  const scrollTo = use(ScrollToChip);
  const layout = useRef<LayoutRectangle>(null);

  useEffect(() => {
    if (isSelected && layout.current) scrollTo?.(layout.current);
  }, [isSelected, scrollTo]);

  return ({nativeEvent}) => {
    layout.current = nativeEvent.layout;
    if (isSelected) scrollTo?.(nativeEvent.layout);
  };
}
