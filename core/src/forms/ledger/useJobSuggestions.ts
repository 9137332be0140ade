import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';

import {describedLike, latestJobs} from '../../domain/ledger/habits';
import type {Ledger} from '../../domain/ledger/ledger';
import type {Job} from '../../domain/records/records';
import {useFormat} from '../../hooks/useFormat';
import {useAccount} from '../../hooks/useSession';
import type {SavingForm} from '../useSavingForm';
import type {JobValues} from './jobValues';
import {valuesOfLines} from './lineValues';

/** An earlier job, or a line of one, that fills in the form. */
export interface JobSuggestion {
  id: string;
  description: string;
  /** Null once the user has typed an amount, which then stays. */
  price: string | null;
  isChosen: boolean;
  choose(): void;
}

export interface JobSuggestions {
  /** This customer's latest jobs. */
  recent: JobSuggestion[];
  /** Anyone's jobs that fit the description so far, this customer's first. */
  matching: JobSuggestion[];
}

/** With no ledger it suggests nothing. */
export function useJobSuggestions(
  {form}: SavingForm<JobValues>,
  ledger: Ledger | undefined,
): JobSuggestions {
  const {db} = useAccount();
  const format = useFormat();
  const [chosen, setChosen] = useState<Job>();
  const [filledAmount, setFilledAmount] = useState('');
  const [amount, description] = useWatch({
    control: form.control,
    name: ['amount', 'description'],
  });
  const hasOwnAmount = amount !== '' && amount !== filledAmount;
  const isTyping =
    ledger !== undefined &&
    description.trim() !== '' &&
    description !== chosen?.description;

  const own = useMemo(() => latestJobs(ledger ? [ledger] : []), [ledger]);
  // The whole book is read once typing begins, so that the form opens at once.
  const everyones = useMemo(
    () => (isTyping ? latestJobs(db.state.getState().ledgers.values()) : []),
    [db, isTyping],
  );
  const all = isTyping ? own.concat(everyones) : [];

  function hasOwnLines(): boolean {
    const filled = valuesOfLines(chosen?.lines ?? [], format);
    return JSON.stringify(form.getValues('lines')) !== JSON.stringify(filled);
  }

  function choose(job: Job): void {
    const options = {shouldDirty: true, shouldValidate: true};
    setChosen(job);
    form.setValue('description', job.description, options);
    if (hasOwnAmount) return;
    setFilledAmount(format.amount(job.amount));
    form.setValue('amount', format.amount(job.amount), options);
    if (!hasOwnLines())
      form.setValue('lines', valuesOfLines(job.lines, format), options);
  }

  const suggestionOf = (job: Job): JobSuggestion => ({
    id: job.id,
    description: job.description,
    price: hasOwnAmount ? null : format.money(job.amount),
    isChosen: job.id === chosen?.id && job.description === description,
    choose: () => choose(job),
  });
  return {
    recent: describedLike('', own).map(suggestionOf),
    matching: describedLike(description, all).map(suggestionOf),
  };
}
