import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {useFormState} from 'react-hook-form';
import {describe, expect, it} from 'vitest';

import {saveCustomer} from '../data/actions/customers/customers';
import {saveJob, savePayment} from '../data/actions/ledger/entries';
import {updateSettings} from '../data/actions/settings/settings';
import {useCustomerForm} from './customers/useCustomerForm';
import {useJobForm} from './ledger/useJobForm';
import {usePaymentForm} from './ledger/usePaymentForm';
import {useBusinessForm} from './settings/useBusinessForm';

async function twoPhones() {
  const team = await startTeam();
  const phone = await team.addPhone();
  const other = await team.addPhone();
  goOffline(phone, other);
  const customerId = await enterCustomer(phone);
  const onOtherPhone = change =>
    act(async () => {
      await syncAll(phone, other);
      await change(other.account.db, other.shown.records);
      await syncAll(other, phone);
      goOffline(phone, other);
    });
  return {phone, customerId, onOtherPhone};
}

const type = (editor, name, text) =>
  act(async () =>
    editor.current.form.setValue(name, text, {shouldDirty: true}),
  );
const save = editor => act(() => editor.current.submit());

describe('a form left open while another phone changes its record', () => {
  it("keeps the other phone's correction of a job", async () => {
    const {phone, customerId, onOtherPhone} = await twoPhones();
    const jobId = await enterJob(phone, {customerId, amount: 500});
    const editor = await renderHook(phone, () =>
      useJobForm({customerId, jobId}),
    );
    await type(editor, 'notes', 'New valve');

    await onOtherPhone((book, {jobs}) =>
      saveJob(book, jobId, {...jobs.get(jobId), amount: 650}),
    );
    await save(editor);

    expect(phone.shown.records.jobs.get(jobId)).toMatchObject({
      amount: 650,
      notes: 'New valve',
    });
  });

  it("keeps the other phone's correction of a payment", async () => {
    const {phone, customerId, onOtherPhone} = await twoPhones();
    const paymentId = await enterPayment(phone, {customerId, amount: 200});
    const editor = await renderHook(phone, () =>
      usePaymentForm({customerId, paymentId}),
    );
    await type(editor, 'method', 'card');

    await onOtherPhone((book, {payments}) =>
      savePayment(book, paymentId, {...payments.get(paymentId), amount: 250}),
    );
    await save(editor);

    expect(phone.shown.records.payments.get(paymentId)).toMatchObject({
      amount: 250,
      method: 'card',
    });
  });

  it("keeps the other phone's new address", async () => {
    const {phone, onOtherPhone} = await twoPhones();
    const editor = await renderHook(phone, useBusinessForm);
    await type(editor, 'businessName', 'Demir Tesisat');

    await onOtherPhone(book =>
      updateSettings(book, {businessAddress: 'Konak'}),
    );
    await save(editor);

    expect(phone.shown.settings).toMatchObject({
      businessName: 'Demir Tesisat',
      businessAddress: 'Konak',
    });
  });

  it("replaces only the customer's fields that were typed in", async () => {
    const {phone, customerId, onOtherPhone} = await twoPhones();
    const editor = await renderHook(phone, () => useCustomerForm(customerId));
    await type(editor, 'name', 'Ayşe Demir');

    await onOtherPhone(book =>
      saveCustomer(book, customerId, {name: 'Ayşe Kaya', address: 'Moda'}),
    );
    await save(editor);

    expect(phone.shown.customers).toMatchObject([
      {name: 'Ayşe Demir', address: 'Moda'},
    ]);
  });

  it('still counts what was typed as unsaved', async () => {
    const {phone, customerId, onOtherPhone} = await twoPhones();
    const editor = await renderHook(phone, () => {
      const {form} = useCustomerForm(customerId);
      return {form, isDirty: useFormState({control: form.control}).isDirty};
    });
    await type(editor, 'notes', 'Has a dog');

    await onOtherPhone(book =>
      saveCustomer(book, customerId, {name: 'Ayşe Kaya'}),
    );

    expect(editor.current.isDirty).toBe(true);
  });
});
