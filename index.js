import './global.css';

import {resumeLongWorkWith} from '@ustapad/core/data/scheduling';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {readEnv} from './src/config/env';
import {clipboard} from './src/services/clipboard.adapter';
import {contacts} from './src/services/contacts.adapter';
import {envValues} from './src/services/env.adapter';
import {createFiles} from './src/services/files.adapter';
import {createGoogleSignIn} from './src/services/googleSignIn.adapter';
import {links} from './src/services/links.adapter';
import {createNotifications} from './src/services/notifications.adapter';
import {listenForTaps} from './src/services/notificationTaps.adapter';
import {createShareFolder} from './src/services/shareFolder.adapter';
import {createPdf} from './src/services/pdf.adapter';
import {photoPicker} from './src/services/photoPicker.adapter';
import {describeDevice} from './src/services/platform/device.adapter';
import {createPhotoFiles} from './src/services/platform/photoFiles.adapter';
import {createStorage} from './src/services/platform/storage.adapter';
import {vault} from './src/services/platform/vault.adapter';
import {TimePicker} from './src/services/timePicker.adapter';

// Android stops timers while the screen is locked, but not idle callbacks.
resumeLongWorkWith(globalThis.requestIdleCallback);

const env = readEnv(envValues);
const storage = createStorage();
const shareFolder = createShareFolder();

/** @type {import('./src/services/deviceServices').DeviceServices} */
const services = {
  platform: {
    ...describeDevice(),
    apiUrl: env.apiUrl,
    storage,
    vault,
    photoFiles: accountId => createPhotoFiles(accountId, shareFolder),
  },
  contacts,
  // Outside React, because a tap may start the app with no screen.
  notifications: createNotifications(storage, listenForTaps()),
  photoPicker,
  files: createFiles(shareFolder),
  pdf: createPdf(shareFolder),
  links,
  clipboard,
  googleSignIn: createGoogleSignIn(env.google),
  TimePicker,
};

function Root() {
  return createElement(App, {services});
}

AppRegistry.registerComponent(appName, () => Root);
