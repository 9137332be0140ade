import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import {movedBy, UNZOOMED, zoomedAt, type Size, type Zoom} from '../zoom';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_SLOP = 20;

interface Zooming {
  zoom: SharedValue<Zoom>;
  gesture: ComposedGesture;
}

/** Pinch or double-tap to zoom, and drag to look around. */
export function useZoom(frame: Size, photo: Size): Zooming {
  const zoom = useSharedValue(UNZOOMED);
  const layout = {frame, photo};

  const pinch = usePinchGesture({
    onUpdate: ({focalX, focalY, scaleChange}) =>
      zoom.set(
        zoomedAt(zoom.get(), {x: focalX, y: focalY}, scaleChange, layout),
      ),
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) =>
      zoom.set(movedBy(zoom.get(), {x: changeX, y: changeY}, layout)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_SLOP,
    onActivate: ({x, y}) => {
      const zoomedIn = zoomedAt(UNZOOMED, {x, y}, DOUBLE_TAP_SCALE, layout);
      zoom.set(withTiming(zoom.get().scale > 1 ? UNZOOMED : zoomedIn));
    },
  });

  return {zoom, gesture: useSimultaneousGestures(pinch, drag, doubleTap)};
}
