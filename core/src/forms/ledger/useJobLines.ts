import {useEffect, useEffectEvent} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../domain/records/limits';
import {useFormat} from '../../hooks/useFormat';
import type {SavingForm} from '../useSavingForm';
import {useTypedAmount} from '../useTypedAmount';
import type {JobValues} from './jobValues';
import {typedTotal} from './lineValues';
import type {JobSuggestion} from './useJobSuggestions';
import {useLineSuggestions} from './useLineSuggestions';

export interface LineRow {
  id: string;
  /** How the names of its fields begin. */
  name: `lines.${number}`;
  /** From 1. */
  position: number;
  suggestions: JobSuggestion[];
  remove(): void;
}

export interface JobLines {
  rows: LineRow[];
  /** Undefined when there is no room for another. */
  add: (() => void) | undefined;
  total: string;
  /** While the job's amount is not what the lines add up to. */
  difference: {message: string; label: string; settle(): void} | undefined;
}

/** The job's amount follows the lines, unless the user has given it another. */
export function useJobLines(saving: SavingForm<JobValues>): JobLines {
  const {t} = useTranslation();
  const format = useFormat();
  const {form} = saving;
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  const lines = useWatch({control, name: 'lines'});
  const suggestionsFor = useLineSuggestions(saving, lines);
  const amount = useTypedAmount(saving, 'amount');
  const total = typedTotal(lines, format);

  function setAmountFromLines(): void {
    const sum = typedTotal(form.getValues('lines'), format);
    form.setValue('amount', format.amount(sum), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  /** Runs before the next render, so `total` is still the one before the change. */
  function followLines(): void {
    const typed = form.getValues();
    if (typed.lines.length === 0 || typedTotal(typed.lines, format) === total)
      return;
    const wasTotal = amount === total || typed.amount === '';
    if (wasTotal) setAmountFromLines();
  }

  const onLineChanged = useEffectEvent(followLines);
  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({name}) => name?.startsWith('lines.') && onLineChanged(),
      }),
    [form],
  );

  const difference = {
    message: t('jobs.lines.difference', {
      amount: format.money(amount),
      difference: format.money(Math.abs(amount - total)),
    }),
    label: t('jobs.lines.useTotal', {total: format.money(total)}),
    settle: setAmountFromLines,
  };
  return {
    rows: fields.map(({id}, index) => ({
      id,
      name: `lines.${index}`,
      position: index + 1,
      suggestions: suggestionsFor(index),
      remove() {
        remove(index);
        followLines();
      },
    })),
    add:
      fields.length < LIMITS.linesPerJob
        ? () => append({description: '', quantity: '1', price: ''})
        : undefined,
    total: format.money(total),
    difference: total > 0 && total !== amount ? difference : undefined,
  };
}
