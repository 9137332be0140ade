import {CircleAlert, CircleCheck, X} from 'lucide-react';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useShortcut} from '@/hooks/useShortcut';
import {
  hideToast,
  showToast,
  useToastStore,
  type Toast,
} from '@/store/toast.store';
import {Kbd} from '@components/ui/Kbd';

const SHOWN_MS = 10_000;
const BUTTON =
  'min-h-touch shrink-0 rounded-control px-3 font-semibold text-summary-link hover:bg-summary-tile focus-visible:-outline-offset-2 focus-visible:outline-summary-ink';

export function ToastOutlet(): ReactNode {
  const {toast} = useToastStore();
  useEffect(() => hideToast, []);
  return (
    <div
      role="status"
      className="pointer-events-none fixed inset-x-4 bottom-16 z-20 flex justify-center lg:left-60 print:hidden">
      {toast && <ToastBar toast={toast} />}
    </div>
  );
}

function ToastBar({toast}: {toast: Toast}): ReactNode {
  const {t} = useTranslation();
  const run = useAction();
  const [isHeld, setIsHeld] = useState(false);
  useShortcut('ctrl+z', toast.undo && undo);
  useShortcut('r', toast.action && act);

  useEffect(() => {
    if (isHeld || toast.isError) return undefined;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isHeld, toast]);

  function undo(): void {
    hideToast();
    run(async () => {
      await toast.undo?.();
      showToast({message: t('common.undone')});
    });
  }

  function act(): void {
    hideToast();
    toast.action?.run();
  }

  return (
    <div
      onPointerEnter={() => setIsHeld(true)}
      onPointerLeave={() => setIsHeld(false)}
      onFocus={() => setIsHeld(true)}
      onBlur={() => setIsHeld(false)}
      className="pointer-events-auto flex min-w-0 max-w-xl items-center justify-end rounded-card bg-summary py-1 pl-4 pr-1 text-summary-ink shadow-xl max-sm:flex-wrap">
      <div className="flex min-w-0 grow items-center">
        {toast.isError ? (
          <CircleAlert size={18} className="text-summary-overdue" />
        ) : (
          <CircleCheck size={18} className="text-summary-paid" />
        )}
        <div className="min-w-0 px-3 py-2">
          <p className="font-medium">{toast.message}</p>
          {toast.about && <p className="truncate">{toast.about}</p>}
        </div>
      </div>
      <div className="flex shrink-0">
        {toast.undo && (
          <button
            type="button"
            aria-keyshortcuts="Control+Z"
            title="Ctrl+Z"
            onClick={undo}
            className={BUTTON}>
            {t('common.undo')}
          </button>
        )}
        {toast.action && (
          <button
            type="button"
            aria-keyshortcuts="R"
            onClick={act}
            className={BUTTON}>
            {toast.action.label} <Kbd>R</Kbd>
          </button>
        )}
        <button
          type="button"
          aria-label={t('web.dismiss')}
          onClick={hideToast}
          className={BUTTON}>
          <X size={16} />
        </button>
      </div>
    </div>
  );
}
