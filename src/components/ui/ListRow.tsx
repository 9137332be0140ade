import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {ROW_CLASSES, RowText} from './RowText';
import {Text} from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** A setting's present value. */
  value?: string;
  /** An amount, beside the text or under it. */
  figure?: ReactNode;
  /** In place of the chevron; null for nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  figure,
  trailing,
  destructive,
  onPress,
}: ListRowProps): ReactNode {
  const tone = destructive ? 'overdue' : undefined;
  const content = (
    <>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <RowText title={title} subtitle={subtitle} tone={tone} figure={figure} />
      {value ? (
        <Text
          variant="secondary"
          numberOfLines={2}
          className="max-w-[40%] text-right">
          {value}
        </Text>
      ) : null}
      {onPress && trailing === undefined ? (
        <Icon name="chevron-right" size={20} />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-brand-tint`}>
      {content}
    </Pressable>
  );
}
