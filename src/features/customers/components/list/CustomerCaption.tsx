import type {CustomerSort} from '@ustapad/core/domain/customers/customerList';
import type {Standing} from '@ustapad/core/domain/ledger/standing';
import {dayOf} from '@ustapad/core/domain/values/days';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useNextVisitText} from '@ustapad/core/hooks/visits/useNextVisitText';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, Text} from '@components/ui';
import {labelNames, useLabelsOf} from '../../hooks/useLabelsOf';
import {LabelMark} from '../LabelMark';

interface CustomerCaptionProps {
  standing: Standing;
  sort: CustomerSort;
  match: string | null;
}

/** Under the name: why it matched, the labels or the phone, and the date that the list is sorted by. */
export function CustomerCaption({
  standing,
  sort,
  match,
}: CustomerCaptionProps): ReactNode {
  const {customer, lastActivityAt} = standing;
  const format = useFormat();
  const labels = useLabelsOf(customer);
  const appointment = useNextVisitText(standing);

  return (
    <>
      <Line mark={<Icon name="magnify" size={14} />} text={match} />
      {!match && labels && (
        <Line
          mark={<LabelMark group={labels.group} size={14} />}
          text={labelNames(labels)}
        />
      )}
      {!match && !labels && <Line text={customer.phone} />}
      {sort === 'nextAppointment' && (
        <Line
          mark={<Icon name="calendar-clock-outline" size={14} />}
          text={appointment}
        />
      )}
      {sort === 'lastActivity' && (
        <Line
          mark={<Icon name="history" size={14} />}
          text={format.day(dayOf(lastActivityAt))}
        />
      )}
    </>
  );
}

function Line({
  mark,
  text,
}: {
  mark?: ReactNode;
  text: string | null;
}): ReactNode {
  if (!text) return null;
  return (
    <View className="flex-row items-center gap-1">
      {mark}
      <Text variant="caption" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}
