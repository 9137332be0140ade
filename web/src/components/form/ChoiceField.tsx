import {useId, type ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import {FieldGroup} from './Field';
import type {BoundField} from './TextField';

export interface Choice<Value> {
  value: Value;
  label: ReactNode;
}

interface ChoicesProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Radio buttons drawn as chips. */
export function Choices<Value extends string | null>({
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode {
  const name = useId();
  return choices.map(choice => (
    <label key={choice.value} className="chip relative">
      <input
        type="radio"
        name={name}
        checked={choice.value === value}
        onChange={() => onChange(choice.value)}
        className="absolute inset-0 size-full cursor-pointer opacity-0"
      />
      {choice.label}
    </label>
  ));
}

interface ChoiceFieldProps<
  Values extends FieldValues,
> extends BoundField<Values> {
  choices: Choice<string | null>[];
  /** Drawn after the chips. */
  children?: ReactNode;
}

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  label,
  choices,
  children,
}: ChoiceFieldProps<Values>): ReactNode {
  const {field} = useController({control: form.control, name});
  return (
    <FieldGroup label={label}>
      <Choices
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
      {children}
    </FieldGroup>
  );
}
