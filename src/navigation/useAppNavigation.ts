import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

import type {AppRoutes} from './routes';

type AppNavigation = NativeStackNavigationProp<AppRoutes>;

/** Typed navigation for the parts of a signed-in screen. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
