import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {DoubleTapGuard} from '@components/ui/DoubleTapGuard';
import {SnackbarProvider} from './SnackbarProvider';
import {ThemeProvider} from './ThemeProvider';

export function UiProvider({children}: {children: ReactNode}): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <SnackbarProvider>
              <DoubleTapGuard>{children}</DoubleTapGuard>
            </SnackbarProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
