import type {ReactNode} from 'react';

interface CheckRowProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  children: ReactNode;
}

/** A whole row that acts as one checkbox. */
export function CheckRow({
  isChecked,
  onChange,
  children,
}: CheckRowProps): ReactNode {
  return (
    <label className="flex min-h-11 cursor-pointer items-center gap-3 py-2">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
        className="size-5 shrink-0 accent-brand"
      />
      {children}
    </label>
  );
}
