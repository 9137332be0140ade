import {dayList} from '@ustapad/core/domain/visits/dayList';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useStopOrder} from '@ustapad/core/hooks/visits/useStopOrder';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Button, List, Screen, Text} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {PlaceCard} from '../components/PlaceCard';

export function StopOrderScreen({
  navigation,
  route: {params},
}: AppScreenProps<'StopOrder'>): ReactNode {
  const {t} = useTranslation();
  const {run} = useAction();
  const book = useBook(state => state);
  const {customers, pickedId, choose} = useStopOrder(dayList(book, params.day));

  return (
    <Screen
      scroll={false}
      title={t('dayList.order.title')}
      subtitle={t(pickedId ? 'dayList.order.place' : 'dayList.order.pickFirst')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <List
        data={customers}
        keyExtractor={({id}) => id}
        renderItem={({item, index}) => (
          <PlaceCard
            customer={item}
            place={index + 1}
            isPicked={item.id === pickedId}
            onPress={() => run(() => choose(item.id))}
          />
        )}
        header={<Text variant="secondary">{t('dayList.order.pick')}</Text>}
      />
    </Screen>
  );
}
