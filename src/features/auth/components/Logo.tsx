import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {BRAND_MARK} from '@config/brandMark';
import {useColors} from '@theme/useColors';

/** The app's icon. */
export function Logo({size}: {size: number}): ReactNode {
  const colors = useColors();
  const markSize = size * 0.75;
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-brand"
      style={{width: size, height: size, borderRadius: size / 4}}>
      <Svg
        width={markSize}
        height={markSize}
        viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}>
        <Path d={BRAND_MARK.path} fillRule="evenodd" fill={colors.inverse} />
      </Svg>
    </View>
  );
}
