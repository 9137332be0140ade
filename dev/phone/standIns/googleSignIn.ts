import type {GoogleSignIn} from '@services/googleSignIn';

export interface StandInGoogleSignIn extends GoogleSignIn {
  /** An ID token. With null the user cancels; with an error Google fails. */
  result: string | null | Error;
}

export function createStandInGoogleSignIn(): StandInGoogleSignIn {
  const standIn: StandInGoogleSignIn = {
    isAvailable: true,
    result: null,
    async requestIdToken() {
      if (standIn.result instanceof Error) throw standIn.result;
      return standIn.result;
    },
  };
  return standIn;
}
