import type {ReactNode} from 'react';

export function Logo(): ReactNode {
  return (
    <span className="inline-flex items-center gap-2.5 text-section font-bold tracking-tight">
      <img src="/favicon.svg" alt="" className="size-8" />
      Ustapad
    </span>
  );
}
