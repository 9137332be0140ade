import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@components/ui';

// Takes back the tab's side padding, which would cut "Hareketler" on a small phone.
const WHOLE_TAB = {alignSelf: 'stretch', marginHorizontal: -5} as const;
const TYPE = {fontSize: 11, lineHeight: 14, textAlign: 'center'} as const;

export function TabLabel({
  focused,
  children,
}: {
  focused: boolean;
  children: string;
}): ReactNode {
  return (
    <View style={WHOLE_TAB}>
      <Text
        weight="semibold"
        tone={focused ? 'brand' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={TYPE}>
        {children}
      </Text>
    </View>
  );
}
