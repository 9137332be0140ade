import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {Text} from '@components/ui';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps): ReactNode {
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="secondary" tone="ink" weight="semibold">
        {label}
      </Text>
      {children}
      {note ? (
        <Text variant="secondary" tone={error ? 'overdue' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
