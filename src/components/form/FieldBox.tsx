import type {ReactNode} from 'react';
import {View} from 'react-native';

interface FieldBoxProps {
  hasError: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldBox({
  hasError,
  isFocused = false,
  children,
}: FieldBoxProps): ReactNode {
  const validEdge = isFocused ? 'border-brand' : 'border-border';
  return (
    <View
      className={`min-h-control flex-row items-center rounded-control border bg-card pr-1 ${hasError ? 'border-overdue' : validEdge}`}>
      {children}
    </View>
  );
}
