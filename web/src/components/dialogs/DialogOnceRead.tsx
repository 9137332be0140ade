import type {Id} from '@ustapad/core/domain/records/fields';
import {useIsRead} from '@ustapad/core/hooks/useIsRead';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Loading} from '@components/ui/EmptyState';
import {Dialog} from './Dialog';
import {HeldKeys} from './HeldKeys';

interface DialogOnceReadProps {
  /** Without one, the dialog waits for the whole book. */
  customerId?: Id;
  onClose(): void;
  children: ReactNode;
}

/** Just after a start, stands in for a dialog until what it shows has been read. */
export function DialogOnceRead({
  customerId,
  onClose,
  children,
}: DialogOnceReadProps): ReactNode {
  const {t} = useTranslation();
  if (useIsRead(customerId)) return children;
  return (
    <Dialog width="narrow" title={t('web.openingBook')} onClose={onClose}>
      <Loading />
      <HeldKeys />
    </Dialog>
  );
}
