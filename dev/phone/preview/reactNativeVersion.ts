import {Platform} from 'react-native';
import {version} from 'react-native/package.json';

// gifted-charts reads this as it loads, and react-native-web does not have it.
const [major, minor, patch] = version.split('.').map(Number);
Object.assign(Platform, {
  constants: {reactNativeVersion: {major, minor, patch}},
});
