import type {Bill} from '@ustapad/core/hooks/ledger/useBill';
import {usePhotoUri} from '@ustapad/core/hooks/ledger/usePhoto';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, StyleSheet, View} from 'react-native';

import {FieldFrame} from '@components/form';
import {Icon} from '@components/ui';

export function BillPhotos({bill}: {bill: Bill}): ReactNode {
  const {t} = useTranslation();
  const {photoKeys} = bill.job;
  if (photoKeys.length === 0) return null;
  return (
    <FieldFrame label={t('bill.choosePhotos')}>
      <View className="-m-1 flex-row flex-wrap">
        {photoKeys.map((key, index) => (
          <View key={key} className="w-[33.3%] p-1">
            <PhotoChoice
              photoKey={key}
              label={t('photos.position', {
                position: index + 1,
                total: photoKeys.length,
              })}
              isChosen={bill.chosenPhotos.includes(key)}
              onToggle={() => bill.togglePhoto(key)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

interface PhotoChoiceProps {
  photoKey: string;
  label: string;
  isChosen: boolean;
  onToggle: () => void;
}

/** Another phone's photo can be chosen once it has downloaded. */
function PhotoChoice({
  photoKey,
  label,
  isChosen,
  onToggle,
}: PhotoChoiceProps): ReactNode {
  const {t} = useTranslation();
  const {data: uri} = usePhotoUri(photoKey);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={uri ? label : `${label}, ${t('photos.notHere')}`}
      disabled={!uri}
      onPress={() => onToggle()}
      className="aspect-square items-center justify-center overflow-hidden rounded-control bg-border active:opacity-70">
      {uri ? (
        <>
          <Image
            source={{uri}}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
          <View className="absolute right-1.5 top-1.5 rounded-full bg-card">
            <Icon
              name={isChosen ? 'check-circle' : 'circle-outline'}
              tone={isChosen ? 'brand' : 'muted'}
              size={26}
            />
          </View>
        </>
      ) : (
        <Icon name="cloud-clock-outline" size={28} />
      )}
    </Pressable>
  );
}
