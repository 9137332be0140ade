import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

import {CustomerDetailScreen} from '@features/customers/screens/CustomerDetailScreen';
import {CustomerEditScreen} from '@features/customers/screens/CustomerEditScreen';
import {InstallmentPlanScreen} from '@features/installments/screens/InstallmentPlanScreen';
import {JobEditScreen} from '@features/jobs/screens/JobEditScreen';
import {PhotoViewerScreen} from '@features/jobs/screens/PhotoViewerScreen';
import {PaymentEditScreen} from '@features/payments/screens/PaymentEditScreen';
import {containCrashes} from './containCrashes';
import type {AppRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenLayout={containCrashes}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
      <Stack.Screen name="CustomerEdit" component={CustomerEditScreen} />
      <Stack.Screen name="PaymentEdit" component={PaymentEditScreen} />
      <Stack.Screen name="JobEdit" component={JobEditScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{animation: 'fade', gestureEnabled: false}}
      />
      <Stack.Screen name="InstallmentPlan" component={InstallmentPlanScreen} />
    </Stack.Navigator>
  );
}
