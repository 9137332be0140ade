import type {Route} from '@react-navigation/native';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useIsRead} from '@ustapad/core/hooks/useIsRead';
import type {ReactElement, ReactNode} from 'react';

import {LoadingState, Screen} from '@components/ui';
import {containCrashes} from './containCrashes';
import type {AppRoutes, TabRoutes} from './routes';

type RouteName = keyof AppRoutes | keyof TabRoutes;

// Just after a start, every other screen waits for the whole book.
const NEED_NO_ENTRIES: RouteName[] = ['Tabs', 'Customers'];
const NEED_ONE_CUSTOMER: RouteName[] = [
  'CustomerDetail',
  'JobEdit',
  'PaymentEdit',
  'Message',
  'HowToPay',
];

function onlyCustomerOf({name, params}: Route<RouteName>): Id | undefined {
  if (!NEED_ONE_CUSTOMER.includes(name)) return undefined;
  const {customerId, unsaved} = params as AppRoutes['JobEdit'];
  // A draft from before the start can be of a job that is another customer's by now.
  return unsaved ? undefined : customerId;
}

function OnceRead({
  customerId,
  children,
}: {
  customerId?: Id;
  children: ReactNode;
}): ReactNode {
  if (useIsRead(customerId)) return children;
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

/** A navigator's `screenLayout`: a screen opens once what it shows has been read. */
export function signedInLayout({
  route,
  children,
}: {
  route: Route<RouteName>;
  children: ReactNode;
}): ReactElement {
  return containCrashes({
    children: NEED_NO_ENTRIES.includes(route.name) ? (
      children
    ) : (
      <OnceRead customerId={onlyCustomerOf(route)}>{children}</OnceRead>
    ),
  });
}
