import {useFocusEffect} from '@react-navigation/native';
import {
  DEFAULT_QUERY,
  type CustomerQuery,
} from '@ustapad/core/domain/customers/customerList';
import {useCallback, useState} from 'react';

import type {TabScreenProps} from '@navigation/routes';

/** An aging bucket from Reports replaces the filters once, and is then a chip like the others. */
export function useCustomerQuery({
  navigation,
  route,
}: TabScreenProps<'Customers'>): [
  CustomerQuery,
  (query: CustomerQuery) => void,
] {
  const [query, setQuery] = useState(DEFAULT_QUERY);
  const aging = route.params?.aging;

  useFocusEffect(
    useCallback(() => {
      if (!aging) return;
      setQuery(({sort}) => ({...DEFAULT_QUERY, sort, aging}));
      navigation.setParams({aging: undefined});
    }, [aging, navigation]),
  );
  return [query, setQuery];
}
