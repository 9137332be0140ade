import type {Id} from '@ustapad/core/domain/records/fields';
import type {CustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ChoiceField} from '@components/form/ChoiceField';
import {DayField} from '@components/form/DayField';
import {FieldPair} from '@components/form/Field';
import {TextArea, TextField} from '@components/form/TextField';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';
import {LabelFields} from './LabelFields';

const OPENING_SIDES = ['owes', 'credit'] as const;

export function CustomerFields({
  saving: {form, sameNumber, sameName, takesOpening},
  onOpen,
}: {
  saving: CustomerForm;
  onOpen(customerId: Id): void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <FieldPair>
        <TextField
          data-first
          form={form}
          name="name"
          label={t('customers.field.name')}
        />
        <TextField
          form={form}
          name="phone"
          type="tel"
          label={t('customers.field.phone')}
        />
      </FieldPair>
      {sameName && (
        <Notice
          kind="info"
          actions={
            <Button isSmall onClick={() => onOpen(sameName.id)}>
              {t('customers.openSame')}
            </Button>
          }>
          {t('customers.sameName', {name: sameName.name})}
        </Notice>
      )}
      <Notice kind="warning">
        {sameNumber && t('customers.sameNumber', {name: sameNumber.name})}
      </Notice>
      {takesOpening && (
        <FieldPair>
          <TextField
            form={form}
            name="openingAmount"
            inputMode="decimal"
            label={t('customers.field.opening')}
            hint={t('customers.field.openingHint')}
          />
          <ChoiceField
            form={form}
            name="openingSide"
            label={t('customers.field.openingSide')}
            choices={OPENING_SIDES.map(value => ({
              value,
              label: t(`customers.openingSide.${value}`),
            }))}
          />
        </FieldPair>
      )}
      <FieldPair>
        <TextArea
          form={form}
          name="address"
          label={t('customers.field.address')}
        />
        <TextArea
          form={form}
          name="notes"
          label={t('customers.field.notes')}
          placeholder={t('customers.field.notesHint')}
        />
      </FieldPair>
      <TextField
        form={form}
        name="email"
        inputMode="email"
        label={t('customers.field.email')}
      />
      <LabelFields form={form} />
      <FieldPair>
        <DayField
          form={form}
          name="appointmentDay"
          label={t('customers.field.appointment')}
        />
        <TextField
          form={form}
          name="appointmentTime"
          type="time"
          label={t('customers.field.appointmentTime')}
        />
      </FieldPair>
    </>
  );
}
