export {default as envValues} from 'react-native-config';
