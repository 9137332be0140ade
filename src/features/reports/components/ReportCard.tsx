import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Card, Text} from '@components/ui';

interface ReportCardProps {
  title: string;
  subtitle?: string;
  /** Said in place of the content. */
  emptyText?: string | false;
  children: ReactNode;
}

/** Its content brings its own side padding. */
export function ReportCard({
  title,
  subtitle,
  emptyText,
  children,
}: ReportCardProps): ReactNode {
  return (
    <Card flush className="pb-2">
      <View className="px-card pb-1 pt-card">
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {emptyText ? (
        <Text variant="secondary" className="px-card pb-2">
          {emptyText}
        </Text>
      ) : (
        children
      )}
    </Card>
  );
}
