import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {PaymentFormTarget} from '@ustapad/core/forms/ledger/paymentValues';
import type {JobFormTarget} from '@ustapad/core/forms/ledger/useJobForm';
import {create} from 'zustand';

/** For a dialog that offers "Save and add another". */
interface Repeatable {
  /** What the previous round saved. */
  justSaved?: string;
  addAnother?(justSaved: string): void;
}

/** The dialogs that any page can open, with their props. `DialogHost` draws them. */
export interface Dialogs {
  chooseCustomer: {
    title: string;
    justSaved?: string;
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
  merge: {keptId: Id; twinId: Id};
  job: Repeatable & JobFormTarget;
  payment: Repeatable & PaymentFormTarget;
  plan: {customerId: Id; jobId?: Id};
  planJobs: {customerId: Id; planId: Id};
  appointment: {customerId: Id};
  photos: {photoKeys: string[]};
  statement: {customerId: Id};
  statementLink: {customerId: Id};
  howToPay: {customerId: Id};
  paymentDetails: object;
  setUp: object;
  bill: {customerId: Id; jobId: Id};
  receipt: {paymentId: Id};
  message: {customerId: Id};
  /** `customerIds` offers only those customers, in that order and all ticked. */
  remind: {query: CustomerQuery; customerIds?: Id[]};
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

export function addCustomer(justSaved?: string): void {
  openDialog({type: 'customer', justSaved, addAnother: addCustomer});
}

export function addEntryFor(
  type: 'job' | 'payment',
  customerId: Id,
  justSaved?: string,
): void {
  openDialog({
    type,
    customerId,
    justSaved,
    addAnother: saved => addEntryFor(type, customerId, saved),
  });
}

/** Asks for the customer first, and again for each further entry. */
export function addEntryForAnyone(
  type: 'job' | 'payment',
  title: string,
  justSaved?: string,
): void {
  const addAnother = (saved: string): void =>
    addEntryForAnyone(type, title, saved);
  openDialog({
    type: 'chooseCustomer',
    title,
    justSaved,
    onChosen: customerId => openDialog({type, customerId, addAnother}),
  });
}
