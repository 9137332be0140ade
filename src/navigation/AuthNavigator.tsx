import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

import {NewPasswordScreen} from '@features/auth/screens/NewPasswordScreen';
import {RegisterScreen} from '@features/auth/screens/RegisterScreen';
import {ResetPasswordScreen} from '@features/auth/screens/ResetPasswordScreen';
import {SignInScreen} from '@features/auth/screens/SignInScreen';
import {containCrashes} from './containCrashes';
import type {AuthRoutes} from './routes';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenLayout={containCrashes}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
    </Stack.Navigator>
  );
}
