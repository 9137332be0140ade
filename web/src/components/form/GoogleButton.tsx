import {GoogleLogin, GoogleOAuthProvider} from '@react-oauth/google';
import {useQuery} from '@tanstack/react-query';
import {useClient, useLanguage} from '@ustapad/core/hooks/useSession';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@components/ui/Notice';

const WIDTH = 320;

/** Google's own button. Nothing is drawn, or fetched from Google, unless the server has a client id. */
export function GoogleButton({
  onToken,
}: {
  onToken(idToken: string): void;
}): ReactNode {
  const {t} = useTranslation();
  const {authApi} = useClient();
  const language = useLanguage();
  const [hasFailed, setHasFailed] = useState(false);
  const {data: options} = useQuery({
    queryKey: ['authOptions'],
    queryFn: () => authApi.options(),
  });

  if (!options?.googleClientId) return null;
  return (
    <GoogleOAuthProvider
      key={language}
      clientId={options.googleClientId}
      locale={language}
      onScriptLoadError={() => setHasFailed(true)}>
      <Notice kind="error">{hasFailed && t('web.googleFailed')}</Notice>
      <GoogleLogin
        text="continue_with"
        width={WIDTH}
        containerProps={{className: 'flex justify-center'}}
        onSuccess={({credential}) => credential && onToken(credential)}
        onError={() => setHasFailed(true)}
      />
    </GoogleOAuthProvider>
  );
}
