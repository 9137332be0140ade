import {useEffect} from 'react';

import {useServices} from '@/providers/ServicesProvider';
import {useAppNavigation} from '@navigation/useAppNavigation';

/** Opens what a tapped reminder is about, also when the tap started the app. */
export function ReminderOpener(): null {
  const {notifications} = useServices();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      notifications.watchTaps(target => {
        if ('customerId' in target)
          navigation.navigate('CustomerDetail', target);
        else if ('visitsOn' in target)
          navigation.navigate('DayList', {day: target.visitsOn});
        else
          navigation.navigate(
            'Tabs',
            {screen: 'Calendar', params: target},
            {pop: true},
          );
      }),
    [navigation, notifications],
  );

  return null;
}
