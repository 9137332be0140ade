import type {StopRow} from '@ustapad/core/hooks/visits/useDayList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useAction} from '@/hooks/useAction';
import {Card, IconButton, StatusPill, Text} from '@components/ui';
import {StopDetails} from './StopDetails';

interface StopCardProps {
  row: StopRow;
  onMore: () => void;
}

/** Undo is away from the buttons that it replaces, so that a double tap cannot reach it. */
export function StopCard({row, onMore}: StopCardProps): ReactNode {
  const {t} = useTranslation();
  const {run} = useAction();
  const {name, outcome, nextVisit} = row.text;

  return (
    <Card flush>
      <View className="flex-row items-start">
        <StopDetails row={row} />
        {outcome ? (
          <IconButton
            icon="undo"
            tone="brand"
            label={`${t('common.undo')}: ${name}`}
            onPress={() => run(row.reopen, {done: row.reopenedText})}
          />
        ) : (
          <IconButton
            icon="dots-vertical"
            label={`${t('common.more')}: ${name}`}
            onPress={onMore}
          />
        )}
      </View>
      <View className="border-t border-border">
        {outcome ? (
          <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-2 px-3 py-1">
            <StatusPill {...outcome} />
            <Text variant="caption">{nextVisit}</Text>
          </View>
        ) : (
          <View className="flex-row gap-px bg-border">
            {row.actions.map(action => (
              <Pressable
                key={action.outcome}
                role="button"
                aria-label={`${action.label}: ${name}`}
                onPress={() => run(action.run)}
                className="min-h-touch shrink grow justify-center bg-card px-2 active:bg-brand-tint">
                <Text
                  tone={action.outcome === 'skipped' ? 'muted' : 'brand'}
                  weight="semibold"
                  maxFontSizeMultiplier={1.3}
                  className="text-center">
                  {action.label}
                </Text>
              </Pressable>
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
