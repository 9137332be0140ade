import {initialsFor} from '@ustapad/core/i18n/initials';
import {avatarColor} from '@ustapad/core/theme/avatarColor';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar as PaperAvatar} from 'react-native-paper';

import {useToneColor} from '@theme/useColors';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({name, size = 44}: AvatarProps): ReactNode {
  const color = useToneColor('white');
  const {i18n} = useTranslation();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initialsFor(name, i18n.language)}
      size={size}
      color={color}
      maxFontSizeMultiplier={1}
      style={{backgroundColor: avatarColor(name)}}
      labelStyle={{
        fontSize: size * 0.36,
        lineHeight: size / 2,
        fontWeight: '600',
      }}
    />
  );
}
