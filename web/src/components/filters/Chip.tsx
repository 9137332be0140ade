import {ChevronDown} from 'lucide-react';
import type {ComponentProps, ReactNode} from 'react';

export function Chip({
  isOn,
  ...button
}: ComponentProps<'button'> & {isOn?: boolean}): ReactNode {
  return (
    <button type="button" aria-pressed={isOn} className="chip" {...button} />
  );
}

interface SelectChipProps {
  label: string;
  /** The option that lets everything through. */
  allLabel: string;
  options: readonly {id: string; name: string}[];
  value: string | null;
  onChange(id: string | null): void;
}

export function SelectChip({
  label,
  allLabel,
  options,
  value,
  onChange,
}: SelectChipProps): ReactNode {
  if (options.length === 0) return null;
  return (
    <span className="relative inline-flex items-center">
      <select
        aria-label={label}
        data-chosen={value !== null}
        value={value ?? ''}
        onChange={event => onChange(event.target.value || null)}
        className="chip max-w-44 appearance-none truncate pr-8">
        <option value="">{allLabel}</option>
        {options.map(({id, name}) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
      <ChevronDown
        size={15}
        className="pointer-events-none absolute right-3 text-muted"
      />
    </span>
  );
}
