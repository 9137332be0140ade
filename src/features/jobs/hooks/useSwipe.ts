import {useEffect} from 'react';
import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Zoom} from '../zoom';

/** A flick counts for as far as it would travel in this time. */
const FLICK_SECONDS = 0.2;
const SLIDE = {duration: 220};

export interface Paging {
  index: number;
  count: number;
  onIndexChange: (index: number) => void;
}

interface Swiping {
  /** The index in sight, with a fraction while between two photos. */
  position: SharedValue<number>;
  gesture: PanGesture;
}

/** Turns the page on a sideways swipe, unless the photo is zoomed. */
export function useSwipe(
  {index, count, onIndexChange}: Paging,
  width: number,
  zoom: SharedValue<Zoom>,
): Swiping {
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, SLIDE)), [index, position]);

  const gesture = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-10, 10],
    onUpdate: ({translationX}) => {
      if (zoom.get().scale > 1) return;
      position.set(clamp(index - translationX / width, 0, count - 1));
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      const reach = (translationX + velocityX * FLICK_SECONDS) / width;
      const staysPut = canceled || zoom.get().scale > 1;
      const step = staysPut ? 0 : clamp(Math.round(-reach), -1, 1);
      const next = clamp(index + step, 0, count - 1);
      position.set(withTiming(next, SLIDE));
      scheduleOnRN(onIndexChange, next);
    },
  });

  return {position, gesture};
}
