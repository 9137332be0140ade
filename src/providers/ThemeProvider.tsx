import {useColorScheme} from 'nativewind';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {paperThemes} from '@theme/paperTheme';
import {SchemeContext} from '@theme/useColors';

/** Follows the system's light or dark setting. */
export function ThemeProvider({children}: {children: ReactNode}): ReactNode {
  // NativeWind's hook, so that values and classes change at the same moment.
  const {colorScheme = 'light'} = useColorScheme();
  return (
    <SchemeContext value={colorScheme}>
      <PaperProvider theme={paperThemes[colorScheme]}>
        <StatusBar
          barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </PaperProvider>
    </SchemeContext>
  );
}
