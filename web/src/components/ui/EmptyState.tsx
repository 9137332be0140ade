import {LoaderCircle, type LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The next step, as buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div className="flex flex-col items-center px-6 py-14 text-center">
      <span className="grid size-14 place-items-center rounded-card bg-brand-tint text-brand">
        <Icon size={26} />
      </span>
      <p className="mt-4 text-section font-semibold">{title}</p>
      {message && <p className="mt-1 max-w-sm text-muted">{message}</p>}
      {children && (
        <div className="mt-5 flex flex-wrap justify-center gap-2">
          {children}
        </div>
      )}
    </div>
  );
}

export function Loading({message}: {message?: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <p
      role="status"
      className="flex items-center justify-center gap-2 py-14 text-muted">
      <LoaderCircle size={18} className="animate-spin" />
      {message ?? t('common.loading')}
    </p>
  );
}
