import {useSyncStatus} from '@ustapad/core/hooks/sync/useSyncStatus';
import {SYNC_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {useToggle} from '@/hooks/useToggle';
import {Icon, Text} from '@components/ui';
import {SYNC_LOOKS} from './syncLooks';
import {SyncSheet} from './SyncSheet';

export function SyncIndicator(): ReactNode {
  const {t} = useTranslation();
  const sheet = useToggle();
  const status = useSyncStatus();
  const {icon} = SYNC_LOOKS[status];
  const tone = SYNC_TONES[status];
  const label = t(`sync.status.${status}`);

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={sheet.open}
        // In a crowded header the word goes under the icon.
        className="min-h-touch shrink flex-row flex-wrap content-center items-center justify-center gap-x-1 px-1 active:opacity-60">
        <Icon name={icon} size={18} tone={tone} />
        <Text
          variant="caption"
          weight="semibold"
          tone={status === 'synced' ? 'muted' : tone}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          className="text-center">
          {label}
        </Text>
      </Pressable>
      {sheet.isOpen && <SyncSheet onClose={sheet.close} />}
    </>
  );
}
