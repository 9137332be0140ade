import type {ReactNode} from 'react';

/** A shortcut's key cap. Screen readers get it from the control's `aria-keyshortcuts`. */
export function Kbd({children}: {children: string}): ReactNode {
  return (
    <kbd
      aria-hidden
      className="hidden min-w-5 rounded-md border bg-shade-faint px-1 text-center font-sans text-[11px] font-medium leading-[18px] text-muted lg:inline-block">
      {children}
    </kbd>
  );
}
