import type {ReactNode} from 'react';

import {walkRows} from './rowFocus';

export function TableCard({children}: {children: ReactNode}): ReactNode {
  return (
    <div
      onKeyDown={walkRows}
      className="card min-w-0 overflow-clip print:overflow-visible print:border-0">
      {children}
    </div>
  );
}

export function Toolbar({children}: {children: ReactNode}): ReactNode {
  return (
    <div className="flex flex-wrap items-center gap-2 border-b p-3 md:px-card print:hidden">
      {children}
    </div>
  );
}
