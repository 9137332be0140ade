import type {Channel} from '@ustapad/core/domain/records/records';
import type {Draft} from '@ustapad/core/hooks/messages/useDraft';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CHANNEL_ICONS} from '@components/customers';
import {Banner, Button} from '@components/ui';

interface OpenButtonProps {
  draft: Draft;
  channel: Channel;
  isWhatsAppMissing: boolean;
  busy: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** A lesser button, to its left. */
  beside?: ReactNode;
}

export function OpenButton({
  draft,
  channel,
  isWhatsAppMissing,
  busy,
  disabled = false,
  onPress,
  beside,
}: OpenButtonProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      {isWhatsAppMissing && (
        <Banner kind="error" message={t('messages.whatsAppMissing')} />
      )}
      <View className="flex-row gap-2">
        {beside}
        <Button
          className="flex-1"
          icon={CHANNEL_ICONS[channel]}
          label={t(
            draft.warnings.length > 0
              ? 'messages.openAnyway'
              : `messages.open.${channel}`,
          )}
          busy={busy}
          disabled={disabled || draft.text.trim() === ''}
          onPress={onPress}
        />
      </View>
    </>
  );
}
