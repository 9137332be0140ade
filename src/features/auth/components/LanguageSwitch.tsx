import {useClient, useLanguage} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui';

/** Names the other language in its own words, for someone who cannot read this one. */
export function LanguageSwitch(): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const other = useLanguage() === 'en' ? 'tr' : 'en';
  return (
    <Button
      variant="text"
      icon="web"
      label={t(`common.languages.${other}`)}
      onPress={() => client.setLanguage(other)}
    />
  );
}
