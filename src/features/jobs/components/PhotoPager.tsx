import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {usePhotoSize} from '../hooks/usePhotoSize';
import {useSwipe} from '../hooks/useSwipe';
import {useZoom} from '../hooks/useZoom';
import {UNZOOMED, type Size} from '../zoom';
import {PhotoPage} from './PhotoPage';

interface PhotoPagerProps {
  photoKeys: string[];
  index: number;
  onIndexChange: (index: number) => void;
  frame: Size;
}

/** The photos lie in a row that slides behind a window, and the window zooms. */
export function PhotoPager({
  photoKeys,
  index,
  onIndexChange,
  frame,
}: PhotoPagerProps): ReactNode {
  const {width} = frame;
  const count = photoKeys.length;
  const photo = usePhotoSize(photoKeys[index] ?? '');
  const {zoom, gesture: zooming} = useZoom(frame, photo ?? frame);
  const {position, gesture: swiping} = useSwipe(
    {index, count, onIndexChange},
    width,
    zoom,
  );
  const gesture = useSimultaneousGestures(zooming, swiping);
  useEffect(() => zoom.set(UNZOOMED), [index, zoom]);

  const zoomed = useAnimatedStyle(() => {
    const {x, y, scale} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  const slid = useAnimatedStyle(() => ({
    transform: [{translateX: -position.get() * width}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={frame}>
        <Animated.View style={[{flex: 1, overflow: 'hidden'}, zoomed]}>
          <Animated.View
            style={[
              {flex: 1, flexDirection: 'row', width: width * count},
              slid,
            ]}>
            {photoKeys.map((key, page) => (
              <View
                key={key}
                aria-hidden={page !== index}
                collapsable={false}
                style={frame}>
                {Math.abs(page - index) <= 1 && <PhotoPage photoKey={key} />}
              </View>
            ))}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
