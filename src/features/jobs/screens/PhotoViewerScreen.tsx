import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton, Text} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {PhotoPager} from '../components/PhotoPager';
import type {Size} from '../zoom';

export function PhotoViewerScreen({
  navigation,
  route: {params},
}: AppScreenProps<'PhotoViewer'>): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [index, setIndex] = useState(params.index);
  const [frame, setFrame] = useState<Size | null>(null);
  const total = params.photoKeys.length;

  return (
    <View
      className="flex-1 bg-ink"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View className="min-h-control flex-row items-center gap-1 px-2">
        <IconButton
          icon="close"
          tone="white"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <Text role="heading" variant="section" tone="white">
          {t('photos.position', {position: index + 1, total})}
        </Text>
      </View>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({nativeEvent: {layout}}) =>
          setFrame({width: layout.width, height: layout.height})
        }>
        {frame && (
          <PhotoPager
            photoKeys={params.photoKeys}
            index={index}
            onIndexChange={setIndex}
            frame={frame}
          />
        )}
      </View>
      <View className="min-h-control flex-row items-center px-2">
        {index > 0 && (
          <IconButton
            icon="chevron-left"
            tone="white"
            label={t('photos.previous')}
            onPress={() => setIndex(index - 1)}
          />
        )}
        <View className="flex-1" />
        {index < total - 1 && (
          <IconButton
            icon="chevron-right"
            tone="white"
            label={t('photos.next')}
            onPress={() => setIndex(index + 1)}
          />
        )}
      </View>
    </View>
  );
}
