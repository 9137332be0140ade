import type {Id} from '@ustapad/core/domain/records/fields';
import {Suspense, useEffect, type ReactNode} from 'react';

import {
  closeDialog,
  useDialogStore,
  type DialogRequest,
} from '@/store/dialog.store';
import {DialogOnceRead} from '@components/dialogs/DialogOnceRead';
import {HeldKeys} from '@components/dialogs/HeldKeys';
import {AppointmentDialog} from '@features/customers/components/edit/AppointmentDialog';
import {ChooseCustomerDialog} from '@features/customers/components/edit/ChooseCustomerDialog';
import {CustomerDialog} from '@features/customers/components/edit/CustomerDialog';
import {DeleteCustomerDialog} from '@features/customers/components/edit/DeleteCustomerDialog';
import {JobDialog} from '@features/jobs/components/JobDialog';
import {PhotoViewer} from '@features/jobs/components/PhotoViewer';
import {PaymentDialog} from '@features/payments/components/PaymentDialog';
import {lazyDialog} from './lazyPart';

// The everyday forms are not lazy, so that they open at once.
const PlanDialog = lazyDialog(
  async () =>
    (await import('@features/installments/components/PlanDialog')).PlanDialog,
);
const PlanJobsDialog = lazyDialog(
  async () =>
    (await import('@features/installments/components/PlanJobsDialog'))
      .PlanJobsDialog,
);
const RegularJobDialog = lazyDialog(
  async () =>
    (await import('@features/customers/components/edit/RegularJobDialog'))
      .RegularJobDialog,
);
const MergeDialog = lazyDialog(
  async () =>
    (await import('@features/customers/components/edit/MergeDialog'))
      .MergeDialog,
);
const StatementDialog = lazyDialog(
  async () =>
    (await import('@features/documents/components/StatementDialog'))
      .StatementDialog,
);
const StatementsDialog = lazyDialog(
  async () =>
    (await import('@features/documents/components/StatementsDialog'))
      .StatementsDialog,
);
const LabelCustomersDialog = lazyDialog(
  async () =>
    (await import('@features/customers/components/edit/LabelCustomersDialog'))
      .LabelCustomersDialog,
);
const StatementLinkDialog = lazyDialog(
  async () =>
    (await import('@features/documents/components/StatementLinkDialog'))
      .StatementLinkDialog,
);
const HowToPayDialog = lazyDialog(
  async () =>
    (await import('@features/howToPay/components/HowToPayDialog'))
      .HowToPayDialog,
);
const PaymentDetailsDialog = lazyDialog(
  async () =>
    (await import('@features/howToPay/components/PaymentDetailsDialog'))
      .PaymentDetailsDialog,
);
const SetUpDialog = lazyDialog(
  async () =>
    (await import('@features/setUp/components/SetUpDialog')).SetUpDialog,
);
const BillDialog = lazyDialog(
  async () =>
    (await import('@features/documents/components/BillDialog')).BillDialog,
);
const ReceiptDialog = lazyDialog(
  async () =>
    (await import('@features/documents/components/ReceiptDialog'))
      .ReceiptDialog,
);
const MessageDialog = lazyDialog(
  async () =>
    (await import('@features/messages/components/MessageDialog')).MessageDialog,
);
const RemindDialog = lazyDialog(
  async () =>
    (await import('@features/messages/components/remind/RemindDialog'))
      .RemindDialog,
);

export function DialogHost(): ReactNode {
  const {request, serial} = useDialogStore();
  // One account's dialog must not open for the next.
  useEffect(() => closeDialog, []);
  if (!request) return null;
  return (
    <Suspense key={serial} fallback={<HeldKeys />}>
      {request.type === 'chooseCustomer' ? (
        dialogFor(request)
      ) : (
        <DialogOnceRead
          customerId={onlyCustomerOf(request)}
          onClose={closeDialog}>
          {dialogFor(request)}
        </DialogOnceRead>
      )}
    </Suspense>
  );
}

/** These dialogs show nothing of any other customer. */
function onlyCustomerOf(request: DialogRequest): Id | undefined {
  switch (request.type) {
    case 'job':
    case 'payment':
    case 'plan':
    case 'appointment':
    case 'statement':
    case 'bill':
    case 'message':
    case 'howToPay':
      return request.customerId;
    default:
      return undefined;
  }
}

function dialogFor(request: DialogRequest): ReactNode {
  switch (request.type) {
    case 'chooseCustomer':
      return <ChooseCustomerDialog {...request} />;
    case 'customer':
      return <CustomerDialog {...request} />;
    case 'merge':
      return <MergeDialog {...request} />;
    case 'deleteCustomer':
      return <DeleteCustomerDialog {...request} />;
    case 'appointment':
      return <AppointmentDialog {...request} />;
    case 'regularJob':
      return <RegularJobDialog {...request} />;
    case 'job':
      return <JobDialog {...request} />;
    case 'photos':
      return <PhotoViewer {...request} onClose={closeDialog} />;
    case 'payment':
      return <PaymentDialog {...request} />;
    case 'plan':
      return <PlanDialog {...request} />;
    case 'planJobs':
      return <PlanJobsDialog {...request} />;
    case 'statement':
      return <StatementDialog {...request} />;
    case 'statements':
      return <StatementsDialog {...request} />;
    case 'labelCustomers':
      return <LabelCustomersDialog {...request} />;
    case 'statementLink':
      return <StatementLinkDialog {...request} />;
    case 'howToPay':
      return <HowToPayDialog {...request} />;
    case 'paymentDetails':
      return <PaymentDetailsDialog onClose={closeDialog} />;
    case 'setUp':
      return <SetUpDialog />;
    case 'bill':
      return <BillDialog {...request} />;
    case 'receipt':
      return <ReceiptDialog {...request} />;
    case 'message':
      return <MessageDialog {...request} />;
    case 'remind':
      return <RemindDialog {...request} />;
  }
}
