import {useAccount} from '@ustapad/core/hooks/useSession';
import {useEffect} from 'react';

import {useAppNavigation} from '@navigation/useAppNavigation';
import {readJobDraft} from '../jobDraft.repository';

/** At the start, returns to the job form that was open when the app was killed. */
export function JobDraftOpener(): null {
  const {db} = useAccount();
  const navigation = useAppNavigation();

  useEffect(() => {
    async function reopen(): Promise<void> {
      const draft = await readJobDraft(db);
      if (!draft) return;
      navigation.navigate('CustomerDetail', {customerId: draft.customerId});
      navigation.navigate('JobEdit', draft);
    }
    // A draft that cannot be read now waits for the next start.
    reopen().catch(() => undefined);
  }, [db, navigation]);

  return null;
}
