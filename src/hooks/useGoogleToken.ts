import {AppError} from '@ustapad/core/data/AppError';

import {useServices} from '@/providers/ServicesProvider';

/** Asks Google who is holding the phone. Resolves to null when they cancel. */
export function useGoogleToken(): () => Promise<string | null> {
  const {googleSignIn} = useServices();
  return () =>
    googleSignIn.requestIdToken().catch((cause: unknown) => {
      throw new AppError('invalid_google_token', cause);
    });
}
