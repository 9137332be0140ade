import type {ScanToPay} from '@ustapad/core/documents/howToPay/scanToPay';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {useHowToPay} from '@ustapad/core/forms/howToPay/useHowToPay';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {Copy, Pencil} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {Dialog, DialogBody, DialogFooter} from '@components/dialogs/Dialog';
import {AmountField} from '@components/form/AmountField';
import {Button} from '@components/ui/Button';
import {PaymentDetailsDialog} from './PaymentDetailsDialog';

export function HowToPayDialog({customerId}: Dialogs['howToPay']): ReactNode {
  const ledger = useLedger(customerId);
  return ledger && <HowToPay ledger={ledger} />;
}

function HowToPay({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const run = useAction();
  const {form, rows, code, text} = useHowToPay(ledger);
  const [isEditing, setIsEditing] = useState(false);
  const isEmpty = rows.length === 0;

  async function copy(): Promise<void> {
    await navigator.clipboard.writeText(text).finally(closeDialog);
    showToast({message: t('howToPay.copied')});
  }

  return (
    <Dialog
      width="narrow"
      title={t('howToPay.title')}
      subtitle={ledger.customer.name}
      onClose={closeDialog}>
      <DialogBody>
        <AmountField form={form} name="amount" label={t('howToPay.amount')} />
        {isEmpty && (
          <p className="text-muted">
            {t('howToPay.empty.title')}. {t('howToPay.empty.message')}
          </p>
        )}
        {code && <PaymentCode code={code} />}
        {rows.map(({detail, label, value}) => (
          <p key={detail} className="whitespace-pre-line break-words">
            <span className="block text-muted">{label}</span>
            <span className={label ? 'text-section font-semibold' : undefined}>
              {value}
            </span>
          </p>
        ))}
      </DialogBody>
      <DialogFooter>
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon={Pencil}
          onClick={() => setIsEditing(true)}>
          {t(isEmpty ? 'howToPay.empty.action' : 'common.edit')}
        </Button>
        {!isEmpty && (
          <Button variant="primary" icon={Copy} onClick={() => run(copy)}>
            {t('howToPay.copy')}
          </Button>
        )}
      </DialogFooter>
      {isEditing && (
        <PaymentDetailsDialog onClose={() => setIsEditing(false)} />
      )}
    </Dialog>
  );
}

/** Scanners expect black on white, whatever the theme. */
function PaymentCode({
  code: {size, path, caption},
}: {
  code: ScanToPay;
}): ReactNode {
  return (
    <figure className="text-center">
      <svg
        aria-hidden
        viewBox={`0 0 ${size} ${size}`}
        shapeRendering="crispEdges"
        className="mx-auto h-56 w-56">
        <rect width={size} height={size} fill="white" />
        <path d={path} fill="black" />
      </svg>
      <figcaption className="text-muted">{caption}</figcaption>
    </figure>
  );
}
