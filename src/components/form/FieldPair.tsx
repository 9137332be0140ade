import {Children, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

interface FieldPairProps {
  isFirstWider?: boolean;
  children: ReactNode;
}

/** Two short fields side by side, or one under the other when the system's text is large. */
export function FieldPair({
  isFirstWider = false,
  children,
}: FieldPairProps): ReactNode {
  const isTextLarge = useWindowDimensions().fontScale > 1;
  if (isTextLarge) return <View className="gap-card">{children}</View>;
  return (
    <View className="flex-row gap-2">
      {Children.map(children, (field, index) => (
        <View style={{flex: isFirstWider && index === 0 ? 2 : 1}}>{field}</View>
      ))}
    </View>
  );
}
