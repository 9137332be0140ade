import {Children, type ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from './Card';
import {SectionTitle} from './SectionTitle';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A few rows in one card, with lines between them. */
export function ListSection({title, children}: ListSectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card flush>
        {/* Pulled up so that the card's edge hides the first row's line. */}
        <View className="-mt-px">
          {Children.map(children, row =>
            row ? <View className="border-t border-border">{row}</View> : null,
          )}
        </View>
      </Card>
    </View>
  );
}
