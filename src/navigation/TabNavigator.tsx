import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {minHeight} from '@ustapad/core/theme/tokens';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '@components/ui';
import {ActivityScreen} from '@features/activity/screens/ActivityScreen';
import {CalendarScreen} from '@features/calendar/screens/CalendarScreen';
import {CustomersScreen} from '@features/customers/screens/CustomersScreen';
import {ReportsScreen} from '@features/reports/screens/ReportsScreen';
import {SettingsScreen} from '@features/settings/screens/SettingsScreen';
import type {TabRoutes} from './routes';
import {signedInLayout} from './signedInLayout';
import {TabLabel} from './TabLabel';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = {
  Customers: {label: 'customers', icon: 'account-multiple-outline'},
  Calendar: {label: 'calendar', icon: 'calendar-month-outline'},
  Activity: {label: 'activity', icon: 'history'},
  Reports: {label: 'reports', icon: 'chart-box-outline'},
  Settings: {label: 'settings', icon: 'cog-outline'},
} as const;

export function TabNavigator(): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={signedInLayout}
      screenOptions={({route}) => ({
        headerShown: false,
        title: t(`common.tabs.${TABS[route.name].label}`),
        // The default adds "tab, 1 of 5" in English.
        tabBarAccessibilityLabel: t(`common.tabs.${TABS[route.name].label}`),
        tabBarIcon: ({focused}) => (
          <Icon
            name={TABS[route.name].icon}
            size={24}
            tone={focused ? 'brand' : 'muted'}
          />
        ),
        tabBarLabel: label => <TabLabel {...label} />,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {height: minHeight.control + insets.bottom, elevation: 0},
      })}>
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
