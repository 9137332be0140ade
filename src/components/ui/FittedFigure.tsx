import {fontSize} from '@ustapad/core/theme/tokens';
import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {Tone} from '@theme/tones';
import {Text, type TextVariant} from './Text';

/** A bold tabular digit's width in either system font, as a share of its size. */
const DIGIT_WIDTH = 0.64;
const LINE_HEIGHT = 1.25;
const MAX_FONT_SCALE = 1.3;

interface FittedFigureProps {
  children: string;
  variant: TextVariant;
  tone?: Tone;
}

/**
 * A figure on one line, as large as its variant and its parent's width allow.
 * `adjustsFontSizeToFit` is avoided because iOS can shrink text that has a
 * line height until it is unreadable.
 */
export function FittedFigure({
  children,
  variant,
  tone,
}: FittedFigureProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fullSize = fontSize[variant] * Math.min(fontScale, MAX_FONT_SCALE);
  const fittingSize = width / (children.length * DIGIT_WIDTH);

  return (
    <View
      className="self-stretch"
      // A hidden view measures zero, and Android refuses a font of that size.
      onLayout={event => setWidth(event.nativeEvent.layout.width || Infinity)}>
      <Text
        tone={tone}
        weight="bold"
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          fontSize: Math.min(fullSize, fittingSize),
          lineHeight: fullSize * LINE_HEIGHT,
          fontVariant: ['tabular-nums'],
        }}>
        {children}
      </Text>
    </View>
  );
}
