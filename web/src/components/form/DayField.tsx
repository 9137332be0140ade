import {isDay} from '@ustapad/core/domain/records/fields';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode, SyntheticEvent} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import {Field} from './Field';
import type {BoundField} from './TextField';

/** With a four-digit limit, the browser takes no fifth digit for the year. */
export const LAST_DAY = '2999-12-31';
/** The browser reports a half-typed date as empty, which an optional field would accept. */
const HALF_TYPED = 'half-typed';

/** The box orders day and month as the browser does, so the date is spelled out under it. */
export function DayField<Values extends FieldValues>({
  form,
  name,
  label,
}: BoundField<Values>): ReactNode {
  const format = useFormat();
  const {field, fieldState} = useController({control: form.control, name});

  function read({currentTarget: box}: SyntheticEvent<HTMLInputElement>): void {
    field.onChange(box.validity.badInput ? HALF_TYPED : box.value);
  }

  return (
    <Field
      label={label}
      hint={isDay(field.value) && format.longDay(field.value)}
      error={fieldState.error?.message}>
      {control => (
        <input
          {...control}
          {...field}
          type="date"
          max={LAST_DAY}
          value={field.value === HALF_TYPED ? '' : field.value}
          onChange={read}
          onKeyUp={read}
          className="input"
        />
      )}
    </Field>
  );
}
