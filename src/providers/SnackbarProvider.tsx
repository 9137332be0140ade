import type {ResultText} from '@ustapad/core/hooks/useResultText';
import {useClient} from '@ustapad/core/hooks/useSession';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {Action} from '@components/ui/action';

const READING_TIME_MS = 5000;
const ACTING_TIME_MS = 10_000;

export type SnackText = string | ResultText;

interface Snack extends ResultText {
  action?: Action;
  dismiss: () => void;
}

export interface Snackbar {
  show: (text: SnackText, action?: Action) => void;
  clear: () => void;
}

const SnackbarContext = createContext<Snackbar | null>(null);
export const CurrentSnackContext = createContext<Snack | null>(null);

/**
 * Holds the message, so that it outlives the screen that raised it. Whichever
 * screen or sheet is in front draws it, clear of its own buttons.
 */
export function SnackbarProvider({children}: {children: ReactNode}): ReactNode {
  const [snack, setSnack] = useState<Snack | null>(null);
  const snackbar = useMemo<Snackbar>(
    () => ({
      show(text, action) {
        const shown: Snack = {
          ...(typeof text === 'string' ? {message: text} : text),
          action,
          // Its action may have raised the next message, which must stay.
          dismiss: () =>
            setSnack(current => (current === shown ? null : current)),
        };
        setSnack(shown);
      },
      clear: () => setSnack(null),
    }),
    [],
  );

  // An Undo must not outlive the account whose book it would change.
  const {session} = useClient();
  useEffect(() => session.subscribe(() => setSnack(null)), [session]);

  useAnnouncement(
    snack?.about ? `${snack.message}. ${snack.about}` : snack?.message,
  );
  useEffect(() => {
    if (!snack) return;
    const timer = setTimeout(
      snack.dismiss,
      snack.action ? ACTING_TIME_MS : READING_TIME_MS,
    );
    return () => clearTimeout(timer);
  }, [snack]);

  return (
    <SnackbarContext value={snackbar}>
      <CurrentSnackContext value={snack}>{children}</CurrentSnackContext>
    </SnackbarContext>
  );
}

export function useSnackbar(): Snackbar {
  const snackbar = use(SnackbarContext);
  if (!snackbar) throw new Error('useSnackbar needs a SnackbarProvider.');
  return snackbar;
}
