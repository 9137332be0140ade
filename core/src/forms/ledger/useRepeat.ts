import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Repetition} from '../../data/actions/visits/regularJobs';
import {isDay} from '../../domain/records/fields';
import {plannedDayAfter} from '../../domain/visits/plannedDayAfter';
import {useBook} from '../../hooks/useBook';
import {useFormat} from '../../hooks/useFormat';
import {describeRhythm} from '../../i18n/visitText';
import {useRecordId, type SavingForm} from '../useSavingForm';
import type {JobValues} from './jobValues';

/** Any other is set on the regular job itself. */
const USUAL_RHYTHMS = [
  {value: '1w', every: 1, unit: 'weeks'},
  {value: '2w', every: 2, unit: 'weeks'},
  {value: '4w', every: 4, unit: 'weeks'},
  {value: '1m', every: 1, unit: 'months'},
  {value: '6m', every: 6, unit: 'months'},
  {value: '12m', every: 12, unit: 'months'},
] as const;

export interface Repeat {
  options: {value: string; label: string}[];
  hint?: string;
  repetition?: Repetition;
}

/** The job form's Repeat, which makes a regular job of the job being saved. */
export function useRepeat({form}: SavingForm<JobValues>): Repeat {
  const {t} = useTranslation();
  const format = useFormat();
  const id = useRecordId(undefined);
  const today = useBook(book => book.today);
  const [choice, date] = useWatch({
    control: form.control,
    name: ['repeat', 'date'],
  });
  const options = [
    {value: '', label: t('visits.repeat.never')},
    ...USUAL_RHYTHMS.map(rhythm => ({
      value: rhythm.value,
      label: describeRhythm(rhythm, t),
    })),
  ];

  const chosen = USUAL_RHYTHMS.find(({value}) => value === choice);
  if (!chosen || !isDay(date)) return {options};
  const rhythm = {every: chosen.every, unit: chosen.unit, firstDay: date};
  const nextDay = plannedDayAfter(rhythm, date, today);
  return {
    options,
    hint: t('visits.repeat.next', {day: format.day(nextDay)}),
    repetition: {...rhythm, id, nextDay},
  };
}
