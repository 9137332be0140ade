import {useSyncState} from '@ustapad/core/hooks/sync/useSyncState';
import {SYNC_TONES} from '@ustapad/core/theme/tones';
import {
  CircleAlert,
  CloudAlert,
  CloudCheck,
  CloudOff,
  RefreshCw,
} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {TEXT_TONES} from '@theme/tones';
import {SyncDialog} from './SyncDialog';

const ICONS = {
  offline: <CloudOff size={18} />,
  syncing: <RefreshCw size={18} className="motion-safe:animate-spin" />,
  synced: <CloudCheck size={18} />,
  refused: <CloudAlert size={18} />,
  storageFull: <CircleAlert size={18} />,
  serverFault: <CloudAlert size={18} />,
  appFault: <CircleAlert size={18} />,
};

export function SyncIndicator(): ReactNode {
  const {t} = useTranslation();
  const status = useSyncState(state => state.status);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <button
        type="button"
        onClick={() => setIsOpen(true)}
        className="flex min-h-touch w-full items-center gap-2 rounded-control px-3 font-medium hover:bg-shade focus-visible:-outline-offset-2 lg:min-h-10 lg:gap-3">
        <span className={TEXT_TONES[SYNC_TONES[status]]}>{ICONS[status]}</span>
        {t(`sync.status.${status}`)}
      </button>
      {isOpen && <SyncDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
