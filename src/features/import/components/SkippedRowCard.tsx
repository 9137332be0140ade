import type {ReactNode} from 'react';

import {Card, Text} from '@components/ui';

interface SkippedRowCardProps {
  label: string;
  cells: string;
  reason: string;
  needsFixing: boolean;
}

export function SkippedRowCard({
  label,
  cells,
  reason,
  needsFixing,
}: SkippedRowCardProps): ReactNode {
  return (
    <Card className="gap-0.5">
      <Text variant="caption">{label}</Text>
      <Text weight="medium" numberOfLines={2}>
        {cells}
      </Text>
      <Text variant="secondary" tone={needsFixing ? 'owed' : 'muted'}>
        {reason}
      </Text>
    </Card>
  );
}
