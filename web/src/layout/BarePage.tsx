import type {ReactNode} from 'react';

import {Logo} from '@components/ui/Logo';

/** For what is shown before there is a book to show. */
export function BarePage({children}: {children: ReactNode}): ReactNode {
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center">
      <h1>
        <Logo />
      </h1>
      {children}
    </main>
  );
}
