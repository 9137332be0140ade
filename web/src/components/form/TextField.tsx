import type {SavingForm} from '@ustapad/core/forms/useSavingForm';
import {clsx} from 'clsx';
import type {ComponentProps, ReactNode} from 'react';
import {useController, type FieldValues, type Path} from 'react-hook-form';

import {Field} from './Field';

export interface BoundField<Values extends FieldValues> {
  form: SavingForm<Values>['form'];
  name: Path<Values>;
  label: string;
  hint?: ReactNode;
}

export type TextFieldProps<Values extends FieldValues> = BoundField<Values> &
  Omit<ComponentProps<'input'>, 'form' | 'name'>;

/** Its children are laid over the box, such as a button at its end. */
export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  className,
  children,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {control => (
        <div className="relative flex items-center">
          <input
            {...control}
            {...field}
            {...input}
            className={clsx('input', className)}
          />
          {children}
        </div>
      )}
    </Field>
  );
}

export function TextArea<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  ...area
}: BoundField<Values> &
  Omit<ComponentProps<'textarea'>, 'form' | 'name'>): ReactNode {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {control => (
        <textarea
          rows={2}
          {...control}
          {...field}
          {...area}
          className="input"
        />
      )}
    </Field>
  );
}
