import {Linking} from 'react-native';

import type {Links} from './links';

export const links: Links = {
  // Not `canOpenURL`, which needs every scheme declared in both native projects.
  open: url =>
    Linking.openURL(url).then(
      () => 'opened',
      () => 'notInstalled',
    ),
  openSettings: () => Linking.openSettings(),
};
