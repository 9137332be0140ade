import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Text} from '@components/ui';

const FOLDED_LINES = 3;
const MOST_CHARACTERS_UNFOLDED = 160;

interface FactProps {
  mark: ReactNode;
  text: string;
}

/** Long text starts folded, so that the tabs below stay within reach. */
export function Fact({mark, text}: FactProps): ReactNode {
  const {t} = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isLong =
    text.length > MOST_CHARACTERS_UNFOLDED ||
    text.split('\n').length > FOLDED_LINES;

  return (
    <View className="flex-row gap-gap px-card py-1.5">
      <View className="h-5 w-5 items-center justify-center">{mark}</View>
      <View className="flex-1">
        <Text
          variant="secondary"
          tone="ink"
          numberOfLines={isLong && !isUnfolded ? FOLDED_LINES : undefined}>
          {text}
        </Text>
        {isLong && (
          <Pressable
            role="button"
            onPress={() => setIsUnfolded(!isUnfolded)}
            className="-my-1.5 min-h-touch justify-center active:opacity-60">
            <Text variant="secondary" tone="brand" weight="semibold">
              {t(isUnfolded ? 'customers.showLess' : 'customers.showAll')}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
