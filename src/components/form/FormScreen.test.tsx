import {fireEvent} from '@testing-library/react-native';
import {useCustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import {openScreen} from '@ustapad/dev/phone/harness/openScreen';

import {FormScreen} from './FormScreen';
import {TextField} from './TextField';

function NameForm() {
  const saving = useCustomerForm();
  return (
    <FormScreen saving={saving}>
      <TextField control={saving.form.control} name="name" label="Name" />
    </FormScreen>
  );
}

async function openFilledForm() {
  const form = await openScreen(NameForm);
  await form.fill('Name', 'Maria');
  return form;
}

it('goes back without a question when nothing was typed', async () => {
  const form = await openScreen(NameForm);

  await form.press('Back');

  await form.see('The previous screen');
});

it('keeps the typed text when the user chooses to stay', async () => {
  const form = await openFilledForm();

  await form.press('Back');
  await form.press('Keep editing');

  expect(await form.findByLabelText('Name')).toHaveDisplayValue('Maria');
});

it('saves nothing when the user chooses to discard', async () => {
  const form = await openFilledForm();

  await form.press('Back');
  await form.press('Discard');

  await form.see('The previous screen');
  expect(form.phone.shown.customers).toEqual([]);
});

it('goes back without a question after saving', async () => {
  const form = await openFilledForm();

  await form.press('Save');

  await form.see('The previous screen');
});

it('saves once on a double tap', async () => {
  const form = await openFilledForm();

  fireEvent.press(form.getByText('Save'));
  fireEvent.press(form.getByText('Save'));

  await form.see('The previous screen');
  expect(form.phone.shown.customers).toHaveLength(1);
});

it('says why a save failed and keeps the text', async () => {
  const form = await openFilledForm();
  form.phone.device.storage.isFull = true;

  await form.press('Save');

  await form.see(/This device could not save/);
  expect(form.getByLabelText('Name')).toHaveDisplayValue('Maria');
});

it('still asks before discarding after a failed save', async () => {
  const form = await openFilledForm();
  form.phone.device.storage.isFull = true;
  await form.press('Save');
  await form.see(/This device could not save/);

  await form.press('Back');

  await form.see('Discard your changes?');
});
