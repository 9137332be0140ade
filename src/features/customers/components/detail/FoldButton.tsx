import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Icon, Text} from '@components/ui';

interface FoldButtonProps {
  isOpen: boolean;
  /** The start of what is folded away, where the row has room for it. */
  preview: string | null;
  onPress: () => void;
}

export function FoldButton({
  isOpen,
  preview,
  onPress,
}: FoldButtonProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('customers.details')}
      aria-expanded={isOpen}
      onPress={() => onPress()}
      className={`min-h-touch flex-row items-center justify-end gap-0.5 px-2 active:bg-brand-tint ${preview ? 'flex-1' : 'grow'}`}>
      {preview && !isOpen ? (
        <Text variant="secondary" numberOfLines={1} className="flex-1 px-2">
          {preview}
        </Text>
      ) : null}
      <Text
        variant="secondary"
        tone="brand"
        weight="semibold"
        maxFontSizeMultiplier={1.3}>
        {t('customers.details')}
      </Text>
      <Icon
        name={isOpen ? 'chevron-up' : 'chevron-down'}
        size={20}
        tone="brand"
      />
    </Pressable>
  );
}
