import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ChangeEvent, ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import {Field} from './Field';
import type {BoundField} from './TextField';

/** Setting an input's value sends its caret to the end, so this puts it back after the same digit. */
function rewriteKeepingCaret(input: HTMLInputElement, text: string): void {
  const head = input.value.slice(0, input.selectionStart ?? undefined);
  const digitCount = head.replace(/\D/g, '').length;
  const lastDigit = [...text.matchAll(/\d/g)][digitCount - 1];
  const afterDigit = lastDigit ? lastDigit.index + 1 : 0;
  const wasAfterMark =
    /\D$/.test(head) && head.endsWith(text.charAt(afterDigit));
  const caret = wasAfterMark ? afterDigit + 1 : afterDigit;
  input.value = text;
  input.setSelectionRange(caret, caret);
}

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

  function regroup({target: input}: ChangeEvent<HTMLInputElement>): void {
    const text = format.typedAmount(field.value, input.value);
    if (text !== input.value) rewriteKeepingCaret(input, text);
    field.onChange(text);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {control => (
        <div className="flex min-h-amount items-center gap-2 rounded-control border border-edge px-4 outline-2 -outline-offset-1 outline-brand has-[[aria-invalid=true]]:border-overdue has-[input:focus]:outline has-[[aria-invalid=true]]:outline-overdue">
          <span
            aria-hidden
            className="shrink-0 text-title font-semibold text-muted">
            {currency}
          </span>
          <input
            {...control}
            {...field}
            onChange={regroup}
            data-first
            inputMode="decimal"
            placeholder={format.amount(0)}
            className="w-full min-w-0 self-stretch bg-transparent text-[28px] font-bold tabular-nums !outline-none placeholder:text-placeholder"
          />
          {children}
        </div>
      )}
    </Field>
  );
}
