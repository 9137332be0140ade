import type {Day} from '@ustapad/core/domain/records/fields';
import {useDayLine} from '@ustapad/core/hooks/visits/useDayLine';
import type {ReactNode} from 'react';

import {useBookWhileFocused} from '@/hooks/useBookWhileFocused';
import {Card, Icon, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

/** Opens the list of `day`, or of today. A day without visits has no line. */
export function DayLine({day}: {day?: Day}): ReactNode {
  const navigation = useAppNavigation();
  const book = useBookWhileFocused();
  const line = useDayLine(book, day ?? book.today);
  if (line === null) return null;

  return (
    <Card
      flush
      label={line}
      className="min-h-touch flex-row items-center gap-2.5 px-card py-2"
      onPress={() => navigation.navigate('DayList', {day})}>
      <Icon name="format-list-checks" tone="brand" />
      <Text
        variant="secondary"
        tone="brand"
        weight="semibold"
        className="flex-1">
        {line}
      </Text>
      <Icon name="chevron-right" />
    </Card>
  );
}
