import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import type {Tone} from '@theme/tones';
import type {Action} from './action';
import {Card} from './Card';
import {ListRow, type ListRowProps} from './ListRow';
import {Spinner} from './Spinner';
import {Text} from './Text';

interface ActionCardProps extends Pick<
  ListRowProps,
  'icon' | 'title' | 'subtitle'
> {
  /** Beside the action, such as when this happened. */
  note: string;
  action: Action;
  actionTone?: Tone;
  busy?: boolean;
}

/** A row with its one action underneath, where a long label has room. */
export function ActionCard({
  note,
  action,
  actionTone = 'brand',
  busy = false,
  ...row
}: ActionCardProps): ReactNode {
  return (
    <Card flush>
      <ListRow {...row} />
      <View className="flex-row items-center border-t border-border pl-card">
        <Text variant="caption" className="flex-1 py-1">
          {note}
        </Text>
        {busy && <Spinner tone={actionTone} />}
        <Pressable
          role="button"
          aria-label={`${action.label}: ${row.title}`}
          aria-busy={busy}
          onPress={() => action.onPress()}
          className="min-h-touch justify-center px-card active:bg-brand-tint">
          <Text
            variant="secondary"
            tone={actionTone}
            weight="semibold"
            maxFontSizeMultiplier={1.5}>
            {action.label}
          </Text>
        </Pressable>
      </View>
    </Card>
  );
}
