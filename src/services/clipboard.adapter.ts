import NativeClipboard from '@react-native-clipboard/clipboard';

import type {Clipboard} from './clipboard';

export const clipboard: Clipboard = {
  copy: text => NativeClipboard.setString(text),
};
