import {ChevronDown} from 'lucide-react';
import type {ComponentProps, ReactNode} from 'react';

import {Field} from './Field';

interface SelectFieldProps extends Omit<ComponentProps<'select'>, 'onChange'> {
  label: string;
  hint?: ReactNode;
  error?: string;
  onChange(value: string): void;
}

export function SelectField({
  label,
  hint,
  error,
  onChange,
  ...select
}: SelectFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      {control => (
        <div className="relative flex items-center">
          <select
            {...control}
            {...select}
            onChange={event => onChange(event.target.value)}
            className="input appearance-none truncate pr-9"
          />
          <ChevronDown
            size={16}
            className="pointer-events-none absolute right-3 text-muted"
          />
        </div>
      )}
    </Field>
  );
}
