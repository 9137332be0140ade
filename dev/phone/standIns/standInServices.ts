import type {DeviceContact} from '@services/contacts';
import type {DeviceServices} from '@services/deviceServices';
import type {Platform} from '@ustapad/core/data/platform';

import {createStandInClipboard, type StandInClipboard} from './clipboard';
import {createStandInContacts, type StandInContacts} from './contacts';
import {createStandInFiles, type StandInFiles} from './files';
import {
  createStandInGoogleSignIn,
  type StandInGoogleSignIn,
} from './googleSignIn';
import {createStandInLinks, type StandInLinks} from './links';
import {
  createStandInNotifications,
  type StandInNotifications,
} from './notifications';
import {createStandInPdf, type StandInPdf} from './pdf';
import {createStandInPhotoPicker, type StandInPhotoPicker} from './photoPicker';
import {StandInTimePicker} from './StandInTimePicker';

/** Each service has extra fields to set the scene and to see what happened. */
export interface StandInServices extends DeviceServices {
  contacts: StandInContacts;
  notifications: StandInNotifications;
  photoPicker: StandInPhotoPicker;
  files: StandInFiles;
  pdf: StandInPdf;
  links: StandInLinks;
  clipboard: StandInClipboard;
  googleSignIn: StandInGoogleSignIn;
}

export interface StandInOptions {
  platform: Platform;
  addressBook?: DeviceContact[];
}

export function createStandInServices({
  platform,
  addressBook = [],
}: StandInOptions): StandInServices {
  return {
    platform,
    contacts: createStandInContacts(addressBook),
    notifications: createStandInNotifications(() => platform.now()),
    photoPicker: createStandInPhotoPicker(),
    files: createStandInFiles(),
    pdf: createStandInPdf(),
    links: createStandInLinks(),
    clipboard: createStandInClipboard(),
    googleSignIn: createStandInGoogleSignIn(),
    TimePicker: StandInTimePicker,
  };
}
