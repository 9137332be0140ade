import {useMemo} from 'react';

import {describedLike, latestLines} from '../../domain/ledger/habits';
import type {JobLine} from '../../domain/records/records';
import {useFormat} from '../../hooks/useFormat';
import {useIsRead} from '../../hooks/useIsRead';
import {useAccount} from '../../hooks/useSession';
import type {SavingForm} from '../useSavingForm';
import type {JobValues} from './jobValues';
import type {LineValues} from './lineValues';
import type {JobSuggestion} from './useJobSuggestions';

/** Gives the earlier lines that fit the one at an index, until that has a price. */
export function useLineSuggestions(
  {form}: SavingForm<JobValues>,
  lines: readonly LineValues[],
): (index: number) => JobSuggestion[] {
  const {db} = useAccount();
  const format = useFormat();
  const isWanted = useIsRead() && lines.length > 0;
  // Every ledger is gone through, so that is done only for a job that has lines.
  const earlier = useMemo(
    () => (isWanted ? latestLines(db.state.getState().ledgers.values()) : []),
    [db, isWanted],
  );

  function fill(index: number, {description, price}: JobLine): void {
    const options = {shouldDirty: true, shouldValidate: true};
    form.setValue(`lines.${index}.description`, description, options);
    form.setValue(`lines.${index}.price`, format.amount(price), options);
  }

  return index => {
    const typed = lines[index];
    if (typed?.price !== '') return [];
    return describedLike(typed.description, earlier).map(line => ({
      id: line.description,
      description: line.description,
      price: format.money(line.price),
      isChosen: false,
      choose: () => fill(index, line),
    }));
  };
}
