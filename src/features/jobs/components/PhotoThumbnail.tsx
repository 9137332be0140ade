import {
  useIsPhotoPending,
  usePhotoUri,
} from '@ustapad/core/hooks/ledger/usePhoto';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, StyleSheet, View} from 'react-native';

import {Icon, Spinner} from '@components/ui';

interface PhotoThumbnailProps {
  photoKey: string;
  position: number;
  total: number;
  isSaved: boolean;
  onOpen: () => void;
  onRemove: () => void;
}

export function PhotoThumbnail({
  photoKey,
  position,
  total,
  isSaved,
  onOpen,
  onRemove,
}: PhotoThumbnailProps): ReactNode {
  const {t} = useTranslation();
  const {data: uri, isFetched} = usePhotoUri(photoKey);
  const isPending = useIsPhotoPending(photoKey) || !isSaved;
  const isMissing = isFetched && !uri;
  const spoken = [
    t('photos.position', {position, total}),
    isPending && t('photos.pending'),
    isMissing && t('photos.notHere'),
  ];

  return (
    <View>
      <Pressable
        role="button"
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => onOpen()}
        className="aspect-square items-center justify-center overflow-hidden rounded-control bg-border active:opacity-70">
        {uri ? (
          <Image
            source={{uri}}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        {!isFetched && <Spinner tone="muted" />}
        {isMissing && <Icon name="cloud-clock-outline" size={28} />}
        {isPending && (
          <View className="absolute bottom-1.5 left-1.5 rounded-full bg-card p-1">
            <Icon name="cloud-upload-outline" size={16} tone="owed" />
          </View>
        )}
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('photos.remove', {position})}
        onPress={() => onRemove()}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1.5 active:opacity-60">
        <View className="rounded-full bg-scrim/70 p-1">
          <Icon name="close" size={16} tone="white" />
        </View>
      </Pressable>
    </View>
  );
}
