import {clsx} from 'clsx';
import {X} from 'lucide-react';
import {
  useId,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import {createPortal} from 'react-dom';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@components/ui/Button';

const WIDTHS = {
  narrow: 'max-w-md',
  usual: 'max-w-[620px]',
  wide: 'max-w-[880px]',
};

/** Where the focus starts: on the control marked `data-first`, or the first field, or the first button after Close. */
const STARTING_POINTS = [
  '[data-first]:not(:disabled)',
  ':is(input:not([type=radio]), :checked, textarea, select):enabled',
  'button:enabled:not([data-close])',
];

export interface DialogProps {
  title: string;
  subtitle?: string;
  width?: keyof typeof WIDTHS;
  onClose(): void;
  children: ReactNode;
}

/** Modal while mounted. It takes the focus, and returns it when it goes. */
export function Dialog({
  title,
  subtitle,
  width = 'usual',
  onClose,
  children,
}: DialogProps): ReactNode {
  const {t} = useTranslation();
  const titleId = useId();
  const ref = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    const first = STARTING_POINTS.map(selector =>
      dialog?.querySelector<HTMLElement>(selector),
    ).find(Boolean);
    first?.focus();
    if (first instanceof HTMLInputElement) first.select();
    return () => dialog?.close();
  }, []);

  function askToClose(event: SyntheticEvent): void {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  // A browser closes a dialog at the second Back gesture, whatever the page answers.
  function stayOpen(): void {
    if (ref.current?.open === false) ref.current.showModal();
  }

  // One dialog can open another, whose keys and submits must not reach the first.
  function keepKey(event: KeyboardEvent): void {
    event.stopPropagation();
    if (event.key === 'Escape') askToClose(event);
  }

  return createPortal(
    <dialog
      ref={ref}
      aria-labelledby={titleId}
      onKeyDown={keepKey}
      onSubmit={event => event.stopPropagation()}
      // A file input also sends "cancel", when its picker is dismissed.
      onCancel={event => event.target === ref.current && askToClose(event)}
      onClose={stayOpen}
      className={clsx(
        'mb-0 max-h-[94dvh] w-full flex-col overflow-hidden rounded-t-sheet bg-card text-ink shadow-2xl backdrop:bg-scrim/60 open:flex sm:mb-auto sm:mt-[4dvh] sm:max-h-[92dvh] sm:rounded-sheet',
        WIDTHS[width],
      )}>
      <div className="flex items-start gap-3 px-page pb-3 pt-page sm:px-6">
        <div className="min-w-0 flex-1">
          <h2 id={titleId} className="text-section font-semibold">
            {title}
          </h2>
          {subtitle && <p className="truncate text-muted">{subtitle}</p>}
        </div>
        <IconButton
          data-close
          icon={X}
          label={t('common.close')}
          onClick={onClose}
          className="-mr-2 -mt-1"
        />
      </div>
      {children}
    </dialog>,
    document.body,
  );
}

export function DialogBody({children}: {children: ReactNode}): ReactNode {
  return (
    <div className="relative space-y-4 overflow-y-auto overscroll-contain px-page pb-page pt-1 sm:px-6">
      {children}
    </div>
  );
}

export function DialogFooter({children}: {children: ReactNode}): ReactNode {
  return (
    <div className="flex flex-wrap items-center justify-end gap-2 border-t bg-shade-faint px-page py-3.5 sm:px-6">
      {children}
    </div>
  );
}
