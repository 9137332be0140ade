import type {ReactNode} from 'react';

/** One line of a `<dl>`. With no value, nothing is drawn. */
export function Fact({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  if (!children) return null;
  return (
    <div className="min-w-0">
      <dt className="text-caption text-muted">{label}</dt>
      <dd className="whitespace-pre-line">{children}</dd>
    </div>
  );
}
