import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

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
    </Stack.Navigator>
  );
}
