import './reactNativeVersion';

import {guessCountry} from '@ustapad/core/domain/settings/guessCountry';
import {AppRegistry, type RootTag} from 'react-native';

import App from '../../../App';
import {name as appName} from '../../../app.json';
import {createStandInDevice} from '../../client/standInDevice';
import {createStandInServices} from '../standIns/standInServices';
import {ADDRESS_BOOK} from './addressBook';
import {dropSecondClicks} from './dropSecondClicks';
import {openTabDisk} from './tabDisk';
import {withVisibleResults} from './withVisibleResults';

declare const document: {getElementById(id: string): RootTag};

const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
const device = createStandInDevice(
  {
    apiUrl: '/api',
    deviceName: 'Phone preview',
    locale: {language: 'en', country: guessCountry(timeZone, 'US')},
  },
  openTabDisk(),
);
const services = createStandInServices({
  platform: device.platform,
  addressBook: ADDRESS_BOOK,
});
services.contacts.isYetToAsk = true;

// For the browser's console: `phone.device.setOnline(false)`.
Object.assign(globalThis, {phone: {device, services}});

dropSecondClicks();
AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('phone'),
  initialProps: {services: withVisibleResults(services, device)},
});
