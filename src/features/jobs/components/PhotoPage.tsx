import {usePhotoUri} from '@ustapad/core/hooks/ledger/usePhoto';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {Icon, Spinner, Text} from '@components/ui';

interface PhotoPageProps {
  photoKey: string;
  onMeasured: (size: {width: number; height: number}) => void;
}

export function PhotoPage({photoKey, onMeasured}: PhotoPageProps): ReactNode {
  const {t} = useTranslation();
  const {data: uri, isFetched} = usePhotoUri(photoKey);

  if (uri)
    return (
      <Image
        source={{uri}}
        resizeMode="contain"
        // Android would otherwise shrink it to the screen, and zooming would blur.
        resizeMethod="scale"
        onLoad={event => onMeasured(event.nativeEvent.source)}
        style={StyleSheet.absoluteFill}
      />
    );
  return (
    <View className="flex-1 items-center justify-center gap-gap px-10">
      {isFetched ? (
        <>
          <Icon name="cloud-clock-outline" size={40} tone="mutedOnDark" />
          <Text tone="mutedOnDark" className="text-center">
            {t('photos.notHere')}
          </Text>
        </>
      ) : (
        <Spinner size="large" tone="white" />
      )}
    </View>
  );
}
