import {useMutation, useQuery} from '@tanstack/react-query';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  addSparePhotos,
  readSparePhotos,
  removeSparePhotos,
} from '../../data/db/sparePhotos.repository';
import type {Id} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {useLedger} from '../../hooks/useBook';
import {useAccount} from '../../hooks/useSession';
import type {SavingForm} from '../useSavingForm';
import type {JobValues} from './jobValues';

export interface SparePhotosOffer {
  message: string;
  /** Absent while this job is full too. */
  add?: () => void;
  discard(): void;
}

interface SparePhotos {
  offer: SparePhotosOffer | undefined;
  /** Saves the job with as many of its photos as fit, and keeps the rest to offer later. */
  saveFitting(
    photoKeys: string[],
    save: (fitting: string[]) => Promise<void>,
  ): Promise<void>;
}

/** Two devices can together add more photos than a job holds. The customer's other jobs are offered the rest. */
export function useSparePhotos(
  {form}: SavingForm<JobValues>,
  customerId: Id,
): SparePhotos {
  const {t} = useTranslation();
  const {db, photos} = useAccount();
  const {storage} = db;
  const jobs = useLedger(customerId)?.jobs ?? [];
  const inForm = useWatch({control: form.control, name: 'photoKeys'});
  const {data: spare = {}, refetch} = useQuery({
    queryKey: ['sparePhotos'],
    queryFn: () => readSparePhotos(storage),
    gcTime: 0,
  });
  const offered = Object.keys(spare).filter(
    key =>
      spare[key] === customerId &&
      !inForm.includes(key) &&
      !jobs.some(job => job.photoKeys.includes(key)),
  );

  async function forget(keys: string[]): Promise<void> {
    await storage.exclusively(() => removeSparePhotos(storage, keys));
    await refetch();
  }

  const discarding = useMutation({
    async mutationFn() {
      await forget(offered);
      await Promise.all(offered.map(key => photos.discard(key)));
    },
  });

  function add(): void {
    const keys = [...inForm, ...offered].slice(0, LIMITS.photosPerJob);
    form.setValue('photoKeys', keys, {shouldDirty: true});
  }

  const hasRoom = inForm.length < LIMITS.photosPerJob;
  const offer = {
    message: t(hasRoom ? 'photos.spare.here' : 'photos.spare.elsewhere', {
      count: offered.length,
    }),
    add: hasRoom ? add : undefined,
    discard: () => discarding.mutate(),
  };
  return {
    offer: offered.length > 0 ? offer : undefined,
    async saveFitting(photoKeys, save) {
      const fitting = photoKeys.slice(0, LIMITS.photosPerJob);
      const rest = photoKeys.slice(LIMITS.photosPerJob);
      if (rest.length > 0)
        await storage.exclusively(() =>
          addSparePhotos(storage, customerId, rest),
        );
      await save(fitting);
      if (fitting.some(key => key in spare)) await forget(fitting);
    },
  };
}
