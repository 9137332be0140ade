import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import type {Option} from './option';
import {Text} from './Text';

interface SegmentedTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-control bg-border">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-segment shrink grow justify-center rounded-control border-[3px] border-border px-0.5 active:opacity-70 ${isSelected ? 'bg-card' : 'bg-border'}`}>
            <Text
              variant="secondary"
              weight="semibold"
              tone={isSelected ? 'brand' : 'muted'}
              maxFontSizeMultiplier={1.4}
              className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
