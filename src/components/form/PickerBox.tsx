import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Icon, IconButton, Text, type IconName} from '@components/ui';
import {FieldBox} from './FieldBox';

interface PickerBoxProps {
  label: string;
  icon: IconName;
  value: string | null;
  placeholder: string;
  hasError?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. Goes inside a `FieldFrame`. */
export function PickerBox({
  label,
  icon,
  value,
  placeholder,
  hasError = false,
  onPress,
  onClear,
}: PickerBoxProps): ReactNode {
  const {t} = useTranslation();
  return (
    <FieldBox hasError={hasError}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ?? placeholder}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-2 self-stretch py-2 pl-3 active:opacity-60">
        <Icon name={icon} size={20} />
        <Text
          tone={value ? 'ink' : 'muted'}
          numberOfLines={2}
          className="flex-1">
          {value ?? placeholder}
        </Text>
      </Pressable>
      {value !== null && onClear && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.clearField', {label})}
          onPress={onClear}
        />
      )}
    </FieldBox>
  );
}
