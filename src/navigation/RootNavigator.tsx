import {NavigationContainer} from '@react-navigation/native';
import {useSession} from '@ustapad/core/hooks/useSession';
import {use, type ReactNode} from 'react';

import {OverlayHost} from '@/providers/OverlayHost';
import {StartingScreen} from '@features/auth/screens/StartingScreen';
import {UnreadableScreen} from '@features/auth/screens/UnreadableScreen';
import {ExactAlarmSheet} from '@features/reminders/components/ExactAlarmSheet';
import {useReminders} from '@features/reminders/hooks/useReminders';
import {navigationThemes} from '@theme/navigationTheme';
import {SchemeContext} from '@theme/useColors';
import {AppNavigator} from './AppNavigator';
import {AuthNavigator} from './AuthNavigator';

/** The session decides which screens exist, so nothing navigates on sign-in or sign-out. */
export function RootNavigator(): ReactNode {
  const session = useSession();
  const scheme = use(SchemeContext);
  useReminders();
  if (session.status === 'starting') return <StartingScreen />;
  if (session.status === 'unreadable') return <UnreadableScreen />;

  const account = session.status === 'signedIn' ? session.account : null;
  return (
    <NavigationContainer key={account?.id} theme={navigationThemes[scheme]}>
      <OverlayHost>
        {account ? <AppNavigator /> : <AuthNavigator />}
        {account && <ExactAlarmSheet />}
      </OverlayHost>
    </NavigationContainer>
  );
}
