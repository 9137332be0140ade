import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View, type LayoutRectangle} from 'react-native';
import {
  GestureViewer,
  useGestureViewerController,
  useGestureViewerState,
} from 'react-native-gesture-image-viewer';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EveryTapCounts, IconButton, Text} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {useColors} from '@theme/useColors';
import {PhotoPage} from '../components/PhotoPage';

const MAX_ZOOM = 4;

export function PhotoViewerScreen({
  navigation,
  route: {params},
}: AppScreenProps<'PhotoViewer'>): ReactNode {
  const colors = useColors();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const {goToPrevious, goToNext} = useGestureViewerController();
  const {currentIndex, totalCount} = useGestureViewerState();
  // The viewer reports no photos until it has mounted.
  const index = totalCount > 0 ? currentIndex : params.index;
  const total = params.photoKeys.length;

  return (
    <View
      className="flex-1 bg-scrim"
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
      <EveryTapCounts className="flex-1">
        <View
          className="flex-1 overflow-hidden"
          onLayout={event => setFrame(event.nativeEvent.layout)}>
          <GestureViewer
            data={params.photoKeys}
            initialIndex={params.index}
            width={frame?.width}
            height={frame?.height}
            maxZoomScale={MAX_ZOOM}
            backdropStyle={{backgroundColor: colors.scrim}}
            onDismiss={navigation.goBack}
            renderItem={(photoKey, _index, {isActive, setItemDimensions}) => (
              <View
                aria-hidden={!isActive}
                collapsable={false}
                className="h-full w-full">
                <PhotoPage photoKey={photoKey} onMeasured={setItemDimensions} />
              </View>
            )}
          />
        </View>
        <View className="min-h-control flex-row items-center px-2">
          {index > 0 && (
            <IconButton
              icon="chevron-left"
              tone="white"
              label={t('photos.previous')}
              onPress={goToPrevious}
            />
          )}
          <View className="flex-1" />
          {index < total - 1 && (
            <IconButton
              icon="chevron-right"
              tone="white"
              label={t('photos.next')}
              onPress={goToNext}
            />
          )}
        </View>
      </EveryTapCounts>
    </View>
  );
}
