import {useAccountDetails} from '@ustapad/core/hooks/account/useAccountQueries';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, Screen} from '@components/ui';
import {ServerReply} from './ServerReply';

interface NeedsPasswordProps {
  title: string;
  children: ReactNode;
}

/** Shows a screen that asks for the password, or how a Google account gets one. */
export function NeedsPassword({
  title,
  children,
}: NeedsPasswordProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ServerReply title={title} query={useAccountDetails()}>
      {({hasPassword}) =>
        hasPassword ? (
          children
        ) : (
          <Screen title={title}>
            <Banner
              icon="information-outline"
              message={t('account.password.googleOnly')}
            />
          </Screen>
        )
      }
    </ServerReply>
  );
}
