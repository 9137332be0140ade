import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** What a screen reader says for a card that can be tapped, in place of its text. */
  label?: string;
  /** Leaves out the padding, for rows that bring their own. */
  flush?: boolean;
  className?: string;
}

export function Card({
  children,
  onPress,
  label,
  flush = false,
  className = '',
}: CardProps): ReactNode {
  const box = `rounded-card border border-border bg-card ${flush ? 'overflow-hidden' : 'p-card'} ${className}`;
  if (!onPress) return <View className={box}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${box} active:bg-brand-tint`}>
      {children}
    </Pressable>
  );
}
