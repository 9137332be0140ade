import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';

import {EveryTapCounts, Icon, IconButton} from '@components/ui';
import {useColors} from '@theme/useColors';

interface SearchBarProps {
  /** Also its label for screen readers. */
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBar({
  placeholder,
  value,
  onChange,
}: SearchBarProps): ReactNode {
  const colors = useColors();
  const {t} = useTranslation();
  return (
    <EveryTapCounts className="min-h-search flex-row items-center rounded-control border border-border bg-card pl-3">
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        className="min-w-0 flex-1 self-stretch px-2 py-0 text-body text-ink"
      />
      {value !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </EveryTapCounts>
  );
}
