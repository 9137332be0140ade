import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@components/ui';

interface FactProps {
  mark: ReactNode;
  text: string;
}

export function Fact({mark, text}: FactProps): ReactNode {
  return (
    <View className="flex-row gap-gap px-card py-2.5">
      <View className="h-5 w-5 items-center justify-center">{mark}</View>
      <Text variant="secondary" tone="ink" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
