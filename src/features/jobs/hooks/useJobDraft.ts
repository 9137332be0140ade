import {discardUnsavedPhotos} from '@ustapad/core/data/actions/ledger/photos';
import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useEffect, useEffectEvent, useRef} from 'react';

import {useServices} from '@/providers/ServicesProvider';
import type {AppRoutes} from '@navigation/routes';
import {removeJobDraft, writeJobDraft} from '../jobDraft.repository';

export interface JobDraftKeeper {
  store: () => Promise<void>;
  /** After `store`, adds a picked photo. It is discarded unless the job is saved with it. */
  attach: (uri: string) => Promise<void>;
}

/**
 * Android may kill the app while the camera is in front. So from the first
 * `store` until the user leaves the form, a copy of it is kept on the phone.
 */
export function useJobDraft(
  {form, jobId, kind}: JobForm,
  {customerId, forVisit, unsaved}: AppRoutes['JobEdit'],
): JobDraftKeeper {
  const account = useAccount();
  const {db, photos} = account;
  const {platform} = useServices();
  const attachedKeys = useRef(unsaved?.attachedKeys ?? []);
  const isStored = useRef(unsaved !== undefined);

  async function store(): Promise<void> {
    isStored.current = true;
    await writeJobDraft(db, {
      customerId,
      jobId,
      kind,
      forVisit,
      unsaved: {values: form.getValues(), attachedKeys: attachedKeys.current},
    });
  }

  async function attach(uri: string): Promise<void> {
    const key = await photos.attach(uri);
    // The user may have left while the photo was being shrunk.
    if (!isStored.current) return photos.discard(key);
    attachedKeys.current = [...attachedKeys.current, key];
    form.setValue('photoKeys', [...form.getValues('photoKeys'), key], {
      shouldDirty: true,
    });
    await store();
  }

  const refresh = useEffectEvent(async () => {
    if (isStored.current) await store();
  });

  const tidyUp = useEffectEvent(async () => {
    if (!isStored.current) return;
    isStored.current = false;
    await discardUnsavedPhotos(account, jobId, attachedKeys.current);
    await removeJobDraft(db);
  });

  useEffect(() => {
    // A draft from an earlier release lacks the newer fields.
    if (unsaved)
      form.reset(
        {...form.getValues(), ...unsaved.values},
        {keepDefaultValues: true},
      );
  }, [form, unsaved]);

  useEffect(() => {
    let isInFront = true;
    const stopWatching = platform.watchForeground(inFront => {
      isInFront = inFront;
      if (!isInFront) refresh().catch(() => undefined);
    });
    return () => {
      stopWatching();
      // Behind the camera it is Android that closes the form, not the user.
      if (isInFront) tidyUp().catch(() => undefined);
    };
  }, [platform]);

  return {store, attach};
}
