import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import type {GoogleClientIds} from '@config/env';
import type {GoogleSignIn} from './googleSignIn';

export function createGoogleSignIn(ids: GoogleClientIds): GoogleSignIn {
  const isAvailable =
    ids.webClientId !== undefined &&
    (Platform.OS !== 'ios' || ids.iosClientId !== undefined);
  if (isAvailable) GoogleSignin.configure(ids);

  return {
    isAvailable,

    async requestIdToken() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      // Only the ID token is needed. Left signed in, Google would skip its
      // account chooser next time, and confirm whoever is holding the phone.
      await GoogleSignin.signOut();
      if (!response.data.idToken) throw new Error('Google gave no ID token');
      return response.data.idToken;
    },
  };
}
