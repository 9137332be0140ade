import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {Text} from '@components/ui';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Puts the label beside the control, for a list of short fields. */
  inline?: boolean;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  inline = false,
  children,
}: FieldFrameProps): ReactNode {
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <View className={inline ? 'flex-row items-center gap-gap' : 'gap-1.5'}>
        <Text
          variant="secondary"
          tone="ink"
          weight="semibold"
          className={inline ? 'flex-1' : ''}>
          {label}
        </Text>
        {inline ? <View className="w-1/2">{children}</View> : children}
      </View>
      {note ? (
        <Text variant="secondary" tone={error ? 'overdue' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
