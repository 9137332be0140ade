import {useMemo, useState} from 'react';

import {AppError} from '../../data/AppError';
import {buildBill} from '../../documents/bill/bill';
import type {Printable} from '../../documents/print/printable';
import {billFigures, type BillFigures} from '../../domain/ledger/bills';
import type {Id} from '../../domain/records/fields';
import type {Job} from '../../domain/records/records';
import {useBook, useLedger} from '../useBook';
import {useAccount} from '../useSession';

export interface BillTarget {
  customerId: Id;
  jobId: Id;
}

export interface Bill {
  job: Job;
  figures: BillFigures;
  /** None to begin with, since a photo may be for the owner's eyes only. */
  chosenPhotos: string[];
  togglePhoto(key: string): void;
  make(): Promise<Printable>;
}

/** Undefined once the job or its customer has been deleted. */
export function useBill({customerId, jobId}: BillTarget): Bill | undefined {
  const {db, photos} = useAccount();
  const today = useBook(book => book.today);
  const ledger = useLedger(customerId);
  const job = ledger?.jobs.find(({id}) => id === jobId);
  const [ticked, setTicked] = useState<string[]>([]);
  const figures = useMemo(
    () => ledger && job && billFigures(ledger, job, today),
    [ledger, job, today],
  );
  if (!ledger || !job || !figures) return undefined;

  async function readPhoto(key: string): Promise<string> {
    const photo = await photos.dataUri(key);
    if (!photo) throw new AppError('not_found');
    return photo;
  }

  const chosenPhotos = job.photoKeys.filter(key => ticked.includes(key));
  return {
    job,
    figures,
    chosenPhotos,
    togglePhoto: key =>
      setTicked(keys =>
        keys.includes(key)
          ? keys.filter(other => other !== key)
          : [...keys, key],
      ),
    async make() {
      const pictures = await Promise.all(chosenPhotos.map(readPhoto));
      const issuer = {...db.state.getState(), logo: await photos.logo()};
      return buildBill(ledger, job, pictures, issuer);
    },
  };
}
