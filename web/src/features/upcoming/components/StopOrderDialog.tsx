import type {Stop} from '@ustapad/core/domain/visits/dayList';
import {useStopOrder} from '@ustapad/core/hooks/visits/useStopOrder';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Dialog, DialogBody, DialogFooter} from '@components/dialogs/Dialog';
import {Button} from '@components/ui/Button';

interface StopOrderDialogProps {
  stops: Stop[];
  onClose(): void;
}

export function StopOrderDialog({
  stops,
  onClose,
}: StopOrderDialogProps): ReactNode {
  const {t} = useTranslation();
  const run = useAction();
  const {customers, pickedId, choose} = useStopOrder(stops);

  return (
    <Dialog
      title={t('dayList.order.title')}
      subtitle={t(pickedId ? 'dayList.order.place' : 'dayList.order.pickFirst')}
      onClose={onClose}>
      <DialogBody>
        <p className="text-muted">{t('dayList.order.pick')}</p>
        <div className="space-y-1.5">
          {customers.map(({id, name, address}, index) => (
            <button
              key={id}
              type="button"
              aria-pressed={id === pickedId}
              onClick={() => run(() => choose(id))}
              className="flex min-h-touch w-full items-center gap-3 rounded-control border px-3 text-left hover:bg-shade-faint aria-pressed:border-brand aria-pressed:bg-brand-tint">
              <span className="min-w-5 font-bold text-brand">{index + 1}</span>
              <span className="truncate font-semibold">{name}</span>
              <span className="flex-1 truncate text-muted">{address}</span>
            </button>
          ))}
        </div>
      </DialogBody>
      <DialogFooter>
        <Button variant="primary" onClick={onClose}>
          {t('common.done')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
