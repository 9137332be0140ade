import type {Platform} from '@ustapad/core/data/platform';
import type {ComponentType} from 'react';

import type {Clipboard} from './clipboard';
import type {Contacts} from './contacts';
import type {Files} from './files';
import type {GoogleSignIn} from './googleSignIn';
import type {Links} from './links';
import type {Notifications} from './notifications';
import type {Pdf} from './pdf';
import type {PhotoPicker} from './photoPicker';
import type {TimePickerProps} from './timePicker';

/**
 * All that the app asks of the phone. What the user chooses, such as
 * cancelling or denying, is a result; only a failure rejects.
 */
export interface DeviceServices {
  platform: Platform;
  contacts: Contacts;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  files: Files;
  pdf: Pdf;
  links: Links;
  clipboard: Clipboard;
  googleSignIn: GoogleSignIn;
  TimePicker: ComponentType<TimePickerProps>;
}
