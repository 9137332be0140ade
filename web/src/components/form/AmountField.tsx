import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import {Field} from './Field';
import type {BoundField} from './TextField';

/** The large amount that a form starts on. Its children go at the end of the box. */
export function AmountField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  children,
}: BoundField<Values> & {children?: ReactNode}): ReactNode {
  const format = useFormat();
  const currency = useBook(book => book.settings.currency);
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {control => (
        <div className="flex min-h-amount items-center gap-2 rounded-control border border-slate-300 px-4 outline-2 -outline-offset-1 outline-brand has-[[aria-invalid=true]]:border-overdue has-[input:focus]:outline has-[[aria-invalid=true]]:outline-overdue">
          <span
            aria-hidden
            className="shrink-0 text-title font-semibold text-muted">
            {currency}
          </span>
          <input
            {...control}
            {...field}
            data-first
            inputMode="decimal"
            placeholder={format.amount(0)}
            className="w-full min-w-0 self-stretch text-[28px] font-bold tabular-nums !outline-none placeholder:text-slate-400"
          />
          {children}
        </div>
      )}
    </Field>
  );
}
