import {codeOf} from '@ustapad/core/data/AppError';
import {useClient} from '@ustapad/core/hooks/useSession';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useGoogleToken} from '@/hooks/useGoogleToken';
import {useServices} from '@/providers/ServicesProvider';
import {Button} from '@components/ui';
import {GoogleLinkSheet} from './GoogleLinkSheet';
import {GoogleLogo} from './GoogleLogo';

export function GoogleButton(): ReactNode {
  const {t} = useTranslation();
  const {googleSignIn} = useServices();
  const client = useClient();
  const requestToken = useGoogleToken();
  const action = useAction();
  const [tokenToLink, setTokenToLink] = useState<string | null>(null);

  async function signIn(): Promise<void> {
    const idToken = await requestToken();
    if (idToken === null) return;
    try {
      await client.signInWithGoogle({idToken});
    } catch (error) {
      if (codeOf(error) !== 'google_needs_password') throw error;
      setTokenToLink(idToken);
    }
  }

  if (!googleSignIn.isAvailable) return null;
  return (
    <>
      <Button
        variant="secondary"
        logo={<GoogleLogo />}
        label={t('auth.google.continue')}
        busy={action.isRunning}
        onPress={() => action.run(signIn)}
      />
      {tokenToLink !== null && (
        <GoogleLinkSheet
          idToken={tokenToLink}
          onClose={() => setTokenToLink(null)}
        />
      )}
    </>
  );
}
