import type {ReactNode} from 'react';
import {View} from 'react-native';

interface RowFrameProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Joins a day's rows into one card. */
export function RowFrame({
  isFirst,
  isLast,
  children,
}: RowFrameProps): ReactNode {
  return (
    <View
      className={`overflow-hidden border-x border-b border-border bg-card ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {children}
    </View>
  );
}
