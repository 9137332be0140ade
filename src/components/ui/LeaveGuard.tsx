import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';

import {ConfirmDialog} from './ConfirmDialog';

interface LeaveGuardProps {
  when: boolean;
  /** Asked at the moment of leaving, for what has changed since the last render. */
  unless?: () => boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before Back, or the iOS swipe, leaves the screen. */
export function LeaveGuard({
  when,
  unless,
  ...question
}: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(when, ({data}) => {
    if (unless?.()) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  if (!heldAction) return null;
  return (
    <ConfirmDialog
      visible
      {...question}
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
}
