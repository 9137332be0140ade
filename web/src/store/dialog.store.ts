import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {KeptValues} from '@ustapad/core/forms/ledger/keptValues';
import type {PaymentFormTarget} from '@ustapad/core/forms/ledger/paymentValues';
import type {JobFormTarget} from '@ustapad/core/forms/ledger/useJobForm';
import type {RegularJobTarget} from '@ustapad/core/forms/visits/useRegularJobForm';
import {create} from 'zustand';

import type {Toast} from './toast.store';

/** What the previous round of "Save and add another" saved. */
export type JustSaved = Pick<Toast, 'message' | 'about' | 'undo'>;

/** For a dialog that offers "Save and add another". */
interface Repeatable {
  justSaved?: JustSaved;
  addAnother?(justSaved: JustSaved, kept?: KeptValues): void;
}

/** The dialogs that any page can open, with their props. `DialogHost` draws them. */
export interface Dialogs {
  chooseCustomer: {
    title: string;
    justSaved?: JustSaved;
    /** Offers only the other customers who are already in the book. */
    otherThanId?: Id;
    onChosen(customerId: Id): void;
  };
  customer: Repeatable & {
    customerId?: Id;
    name?: string;
    onAdded?(customerId: Id): void;
  };
  deleteCustomer: {customerId: Id};
  labelCustomers: {customerIds: Id[]};
  merge: {keptId: Id; twinId: Id};
  job: Repeatable & JobFormTarget;
  payment: Repeatable & PaymentFormTarget;
  plan: {customerId: Id; jobId?: Id};
  planJobs: {customerId: Id; planId: Id};
  appointment: {customerId: Id};
  regularJob: RegularJobTarget;
  photos: {photoKeys: string[]};
  statement: {customerId: Id};
  statements: {customerIds: Id[]};
  statementLink: {customerId: Id};
  howToPay: {customerId: Id};
  paymentDetails: object;
  setUp: object;
  bill: {customerId: Id; jobId: Id};
  receipt: {paymentId: Id};
  message: {customerId: Id};
  /** `customerIds` offers only those customers, in that order and all ticked. */
  remind: {query: CustomerQuery; customerIds?: Id[]; isAboutVisits?: boolean};
}

export type DialogRequest = {
  [Type in keyof Dialogs]: {type: Type} & Dialogs[Type];
}[keyof Dialogs];

/** `serial` tells one opening from the next, so that each starts with a fresh form. */
export const useDialogStore = create<{
  request: DialogRequest | null;
  serial: number;
}>(() => ({request: null, serial: 0}));

export function openDialog(request: DialogRequest): void {
  useDialogStore.setState(({serial}) => ({request, serial: serial + 1}));
}

export function closeDialog(): void {
  useDialogStore.setState({request: null});
}

export function addCustomer(justSaved?: JustSaved): void {
  openDialog({type: 'customer', justSaved, addAnother: addCustomer});
}

export function addEntryFor(type: 'job' | 'payment', customerId: Id): void {
  // Someone who has just paid a part is unlikely to pay all the rest next.
  const addAnother = (justSaved: JustSaved, kept?: KeptValues): void =>
    openDialog({
      type,
      customerId,
      addAnother,
      justSaved,
      kept,
      startsEmpty: true,
    });
  openDialog({type, customerId, addAnother});
}

/** Asks for the customer first, and again for each further entry. */
export function addEntryForAnyone(
  type: 'job' | 'payment',
  title: string,
): void {
  function addAnother(justSaved?: JustSaved, kept?: KeptValues): void {
    openDialog({
      type: 'chooseCustomer',
      title,
      justSaved,
      onChosen: customerId => openDialog({type, customerId, addAnother, kept}),
    });
  }
  addAnother();
}
