import type {ScanToPay} from '@ustapad/core/documents/howToPay/scanToPay';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {Text} from '@components/ui';

const SIDE = 220;

/** Scanners expect black on white, whatever the theme. */
export function PaymentCode({
  code: {size, path, caption},
}: {
  code: ScanToPay;
}): ReactNode {
  return (
    <View accessible role="img" aria-label={caption} className="items-center">
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
      <Text variant="secondary" className="text-center">
        {caption}
      </Text>
    </View>
  );
}
