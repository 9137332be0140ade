import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ClientProvider} from '@ustapad/core/hooks/ClientProvider';
import type {ComponentType, ReactNode} from 'react';

import {OverlayHost} from '@/providers/OverlayHost';
import {ServicesProvider} from '@/providers/ServicesProvider';
import {UiProvider} from '@/providers/UiProvider';
import {Screen, Text} from '@components/ui';
import {containCrashes} from '@navigation/containCrashes';
import {TestPhone} from '../../client/TestPhone';
import {createStandInServices} from '../standIns/standInServices';
import {showApp, type Queries} from './desk';
import {gesturesOn, type Gestures} from './gestures';
import {testServer} from './server';

const Stack = createNativeStackNavigator();
const BOTH_OPEN = {routes: [{name: 'Previous'}, {name: 'UnderTest'}]};

function PreviousScreen(): ReactNode {
  return (
    <Screen>
      <Text>The previous screen</Text>
    </Screen>
  );
}

/** For a shared part's tests: shows a screen of the test's own, on top of another. */
export async function openScreen(
  component: ComponentType,
): Promise<Queries & Gestures & {phone: TestPhone}> {
  const phone = await TestPhone.register({apiUrl: (await testServer()).url});
  const {platform} = phone.device;
  const queries = showApp(
    platform.newId(),
    <ServicesProvider services={createStandInServices({platform})}>
      <ClientProvider client={phone.client}>
        <UiProvider>
          <NavigationContainer initialState={BOTH_OPEN}>
            <OverlayHost>
              <Stack.Navigator screenLayout={containCrashes}>
                <Stack.Screen name="Previous" component={PreviousScreen} />
                <Stack.Screen name="UnderTest" component={component} />
              </Stack.Navigator>
            </OverlayHost>
          </NavigationContainer>
        </UiProvider>
      </ClientProvider>
    </ServicesProvider>,
  );
  return {...queries, ...gesturesOn(queries), phone};
}
