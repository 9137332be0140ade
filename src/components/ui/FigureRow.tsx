import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

/** Room for one long word at the usual text size. */
const LEAST_TEXT_WIDTH = 96;

interface FigureRowProps {
  children: ReactNode;
  figure: ReactNode;
  align?: 'center' | 'top';
}

/**
 * Fills the rest of a row with text and, at its right, a figure. A figure that
 * would squeeze the text into broken words goes under it instead.
 */
export function FigureRow({
  children,
  figure,
  align = 'center',
}: FigureRowProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  return (
    <View
      className={`flex-1 flex-row flex-wrap justify-end gap-x-2.5 gap-y-1 ${align === 'top' ? 'items-start' : 'items-center'}`}>
      <View
        // Not `shrink`: Yoga ignores the basis of a lone child that both grows and shrinks.
        className="max-w-full grow"
        style={{flexBasis: LEAST_TEXT_WIDTH * fontScale}}>
        {children}
      </View>
      {figure}
    </View>
  );
}
