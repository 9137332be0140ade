import type {Group} from '@ustapad/core/domain/records/records';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from '@components/ui';

interface LabelMarkProps {
  group: Group | null;
  size: number;
}

/** Leads a customer's labels: the group's colour, or a tag where there is no group. */
export function LabelMark({group, size}: LabelMarkProps): ReactNode {
  if (!group) return <Icon name="tag-outline" size={size} />;
  const side = size * 0.6;
  return (
    <View
      className="rounded-full"
      style={{width: side, height: side, backgroundColor: group.color}}
    />
  );
}
