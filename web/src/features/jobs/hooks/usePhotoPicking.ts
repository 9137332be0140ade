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
  const {db, photos} = useAccount();
  const [problem, setProblem] = useState<string | null>(null);
  const [attached] = useState<string[]>([]);
  const work = useRef(Promise.resolve());

  useEffect(() => {
    async function discardUnsaved(): Promise<void> {
      await work.current;
      // In turn with the book's writes, since Save may still be under way.
      const job = await db.storage.exclusively(async () =>
        db.state.getState().records.jobs.get(jobId),
      );
      const unsaved = attached.filter(key => !job?.photoKeys.includes(key));
      await Promise.all(unsaved.map(key => photos.discard(key)));
    }
    return () => void discardUnsaved();
  }, [attached, db, jobId, photos]);

  async function attach(file: File): Promise<void> {
    if (form.getValues('photoKeys').length >= LIMITS.photosPerJob) {
      return setProblem(t('photos.tooMany', {max: LIMITS.photosPerJob}));
    }
    try {
      const key = await photos.attach(await pickPhoto(file));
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
