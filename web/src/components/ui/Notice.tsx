import {clsx} from 'clsx';
import {CircleAlert, CircleCheck, Info, TriangleAlert} from 'lucide-react';
import type {ReactNode} from 'react';

import {TINTED_TONES} from '@theme/tones';

const KINDS = {
  info: {Icon: Info, className: clsx(TINTED_TONES.brand, 'border-brand/25')},
  success: {
    Icon: CircleCheck,
    className: clsx(TINTED_TONES.paid, 'border-paid/25'),
  },
  warning: {
    Icon: TriangleAlert,
    className: clsx(TINTED_TONES.owed, 'border-owed/25'),
  },
  error: {
    Icon: CircleAlert,
    className: clsx(TINTED_TONES.overdue, 'border-overdue/25'),
  },
};

interface NoticeProps {
  kind: keyof typeof KINDS;
  actions?: ReactNode;
  /** With nothing to say, nothing is drawn. */
  children: ReactNode;
}

export function Notice({kind, actions, children}: NoticeProps): ReactNode {
  if (!children) return null;
  const {Icon, className} = KINDS[kind];
  return (
    <div
      role={kind === 'error' ? 'alert' : 'status'}
      className={clsx(
        'flex flex-wrap items-center gap-x-4 gap-y-2 rounded-control border px-3.5 py-2.5',
        className,
      )}>
      <div className="flex min-w-0 flex-1 basis-56 gap-2.5">
        <Icon size={17} className="mt-0.5 shrink-0" />
        <div className="min-w-0 font-medium">{children}</div>
      </div>
      {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
    </div>
  );
}
