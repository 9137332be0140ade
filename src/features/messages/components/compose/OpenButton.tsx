import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner, Button} from '@components/ui';
import type {Draft} from '@ustapad/core/hooks/messages/useDraft';
import type {Channel} from '../../hooks/useMessenger';

const CHANNELS = {
  whatsApp: {icon: 'whatsapp', label: 'messages.openWhatsApp'},
  sms: {icon: 'message-text-outline', label: 'messages.sendSms'},
} as const;

interface OpenButtonProps {
  draft: Draft;
  channel: Channel;
  busy: boolean;
  onPress: () => void;
  /** A lesser button, to its left. */
  beside?: ReactNode;
}

export function OpenButton({
  draft,
  channel,
  busy,
  onPress,
  beside,
}: OpenButtonProps): ReactNode {
  const {t} = useTranslation();
  const {icon, label} = CHANNELS[channel];
  const isDespiteWarnings = channel === 'whatsApp' && draft.warnings.length > 0;
  return (
    <>
      {channel === 'sms' && (
        <Banner kind="error" message={t('messages.whatsAppMissing')} />
      )}
      <View className="flex-row gap-2">
        {beside}
        <Button
          className="flex-1"
          icon={icon}
          label={t(isDespiteWarnings ? 'messages.openAnyway' : label)}
          busy={busy}
          disabled={draft.text.trim() === ''}
          onPress={onPress}
        />
      </View>
    </>
  );
}
