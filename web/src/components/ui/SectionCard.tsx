import type {ReactNode} from 'react';

interface SectionCardProps {
  title: string;
  about?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function SectionCard({
  title,
  about,
  action,
  children,
}: SectionCardProps): ReactNode {
  return (
    <section
      aria-label={title}
      className="card flex min-w-0 flex-col gap-4 p-card md:p-page">
      <div className="flex flex-wrap items-center justify-between gap-x-6 gap-y-3">
        <div className={about ? 'min-w-0 flex-1 basis-64' : 'min-w-0'}>
          <h2 className="text-body font-semibold">{title}</h2>
          {about && <p className="mt-0.5 text-muted">{about}</p>}
        </div>
        {action}
      </div>
      {children}
    </section>
  );
}
