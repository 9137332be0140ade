import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** Whose record this is, such as the customer's name. */
  subtitle?: string;
  /** Before the title, such as an avatar. */
  leading?: ReactNode;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
}: ScreenHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isPushed = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== key,
  );

  return (
    <View
      className={`min-h-control flex-row items-center gap-1 py-1 pr-2.5 ${isPushed ? 'pl-2' : 'pl-page'}`}>
      {isPushed && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      {leading ? <View className="pr-1.5">{leading}</View> : null}
      {/* A tab's title is one word and stays whole, so its actions must give way. */}
      <View className={isPushed ? 'flex-1' : 'grow'}>
        {title ? (
          <Text
            role="heading"
            variant={isPushed ? 'section' : 'title'}
            numberOfLines={isPushed && !subtitle ? 2 : 1}
            // A tab's title is large already, and must leave room for its actions.
            maxFontSizeMultiplier={isPushed ? 1.3 : 1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
