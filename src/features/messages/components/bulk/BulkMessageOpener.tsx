import {useAccount} from '@ustapad/core/hooks/useSession';
import {useEffect} from 'react';

import {useAppNavigation} from '@navigation/useAppNavigation';
import {readBulkMessage} from '../../bulkMessage.repository';

/** At the start, returns to the bulk message that was under way when the app was killed. */
export function BulkMessageOpener(): null {
  const {db} = useAccount();
  const navigation = useAppNavigation();

  useEffect(() => {
    readBulkMessage(db)
      .then(
        bulk => bulk && navigation.navigate('BulkMessage', {unfinished: bulk}),
      )
      // If the stored run cannot be read now, the next start tries again.
      .catch(() => undefined);
  }, [db, navigation]);

  return null;
}
