import {useQuery} from '@tanstack/react-query';
import {useIsDownloaded} from '@ustapad/core/hooks/sync/useFirstDownload';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/providers/ServicesProvider';
import {FirstDownloadGate} from '@components/sync';
import {ErrorState, LoadingState, Screen} from '@components/ui';
import {ContactChooser} from '../components/ContactChooser';
import {ContactsDisclosure} from '../components/ContactsDisclosure';
import {NoContacts} from '../components/NoContacts';

export function ContactImportScreen(): ReactNode {
  const {t} = useTranslation();
  const {contacts} = useServices();
  // Until the first download ends, we cannot tell which contacts are already customers.
  const isDownloaded = useIsDownloaded();
  const [hasAgreed, setHasAgreed] = useState(false);
  const {data, status, refetch} = useQuery({
    queryKey: ['contacts', hasAgreed],
    async queryFn() {
      if (!hasAgreed && (await contacts.needsDisclosure()))
        return {status: 'notAsked'} as const;
      return contacts.list();
    },
  });

  if (isDownloaded && data?.status === 'granted' && data.contacts.length > 0)
    return <ContactChooser contacts={data.contacts} />;
  return (
    <Screen title={t('contacts.title')}>
      <FirstDownloadGate>
        {status === 'pending' && (
          <LoadingState message={t('contacts.reading')} />
        )}
        {status === 'error' && (
          <ErrorState message={t('contacts.unreadable')} onRetry={refetch} />
        )}
        {data?.status === 'notAsked' && (
          <ContactsDisclosure onAgree={() => setHasAgreed(true)} />
        )}
        {status === 'success' && data.status !== 'notAsked' && (
          <NoContacts
            reason={data.status === 'denied' ? 'denied' : 'empty'}
            onBackFromSettings={refetch}
          />
        )}
      </FirstDownloadGate>
    </Screen>
  );
}
