export interface GoogleSignIn {
  /** False when the app was built without Google client ids. */
  isAvailable: boolean;
  /** Lets the user choose a Google account. Null when they cancel. */
  requestIdToken(): Promise<string | null>;
}
