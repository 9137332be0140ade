import type {ReactNode} from 'react';

export function TabTitle({title}: {title: string}): ReactNode {
  return <title>{`${title} · Ustapad`}</title>;
}

interface PageProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({title, actions, children}: PageProps): ReactNode {
  return (
    <div className="flex flex-col gap-4">
      <TabTitle title={title} />
      <div className="flex min-h-touch flex-wrap items-center justify-between gap-3">
        <h1 className="text-title font-bold tracking-tight">{title}</h1>
        {actions && (
          <div className="flex flex-wrap gap-2 print:hidden">{actions}</div>
        )}
      </div>
      {children}
    </div>
  );
}
