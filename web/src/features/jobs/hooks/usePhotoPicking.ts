import {discardUnsavedPhotos} from '@ustapad/core/data/actions/ledger/photos';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {pickPhoto} from '@services/pickedPhotos';

export interface PhotoPicking {
  add(files: File[]): void;
  /** Saving waits for this, so that a photo still being shrunk is not left out. */
  finished(): Promise<void>;
  problem: string | null;
}

export function usePhotoPicking({form, jobId}: JobForm): PhotoPicking {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const account = useAccount();
  const [problem, setProblem] = useState<string | null>(null);
  const [attached] = useState<string[]>([]);
  const work = useRef(Promise.resolve());

  useEffect(() => {
    async function discardUnsaved(): Promise<void> {
      await work.current;
      if (attached.length > 0)
        await discardUnsavedPhotos(account, jobId, attached);
    }
    return () => void discardUnsaved();
  }, [account, attached, jobId]);

  async function attach(file: File): Promise<void> {
    if (form.getValues('photoKeys').length >= LIMITS.photosPerJob) {
      return setProblem(t('photos.tooMany', {max: LIMITS.photosPerJob}));
    }
    try {
      const key = await account.photos.attach(await pickPhoto(file));
      attached.push(key);
      form.setValue('photoKeys', [...form.getValues('photoKeys'), key], {
        shouldDirty: true,
      });
    } catch (error) {
      setProblem(`${file.name}: ${errorText(error)}`);
    }
  }

  function add(files: File[]): void {
    setProblem(null);
    for (const file of files)
      work.current = work.current.then(() => attach(file));
  }

  return {add, finished: () => work.current, problem};
}
