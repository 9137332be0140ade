import {useId, type ReactNode} from 'react';

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldProps {
  label: string;
  hint?: ReactNode;
  /** Takes the hint's place. */
  error?: string;
  children(control: ControlProps): ReactNode;
}

export function Field({label, hint, error, children}: FieldProps): ReactNode {
  const id = useId();
  const noteId = error || hint ? `${id}-note` : undefined;
  return (
    <div className="min-w-0">
      <label htmlFor={id} className="mb-1.5 block font-medium">
        {label}
      </label>
      {children({
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': noteId,
      })}
      {error && (
        <p
          id={noteId}
          role="alert"
          className="mt-1.5 text-caption font-medium text-overdue">
          {error}
        </p>
      )}
      {!error && hint && (
        <p id={noteId} className="mt-1.5 text-caption text-muted">
          {hint}
        </p>
      )}
    </div>
  );
}

export function FieldPair({children}: {children: ReactNode}): ReactNode {
  return <div className="grid gap-4 sm:grid-cols-2">{children}</div>;
}

/** A labelled row of chips or thumbnails. */
export function FieldGroup({
  label,
  error,
  children,
}: {
  label: string;
  error?: string | null;
  children: ReactNode;
}): ReactNode {
  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 font-medium">{label}</legend>
      <div className="flex flex-wrap items-center gap-2">{children}</div>
      {error && (
        <p
          role="alert"
          className="mt-1.5 text-caption font-medium text-overdue">
          {error}
        </p>
      )}
    </fieldset>
  );
}
