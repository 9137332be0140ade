import type {PaymentForm} from '@ustapad/core/forms/ledger/usePaymentForm';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {SearchableOptionSheet} from '@components/filters';
import {FieldFrame, PickerBox} from '@components/form';

/** The job or installment that the payment is for. */
export function LinkField({saving}: {saving: PaymentForm}): ReactNode {
  const {form, links, chooseLink} = saving;
  const {t} = useTranslation();
  const format = useFormat();
  const sheet = useToggle();
  const linkId = useWatch({control: form.control, name: 'linkId'});
  const label = t('payments.field.link');
  const onAccount = t('payments.onAccount');

  if (links.length === 0) return null;
  return (
    <FieldFrame label={label}>
      <PickerBox
        label={label}
        icon="link-variant"
        value={links.find(link => link.id === linkId)?.label ?? onAccount}
        placeholder={onAccount}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SearchableOptionSheet
          title={t('payments.chooseLink')}
          options={[
            {
              value: '',
              label: onAccount,
              description: t('payments.onAccountHint'),
            },
            ...links.map(link => ({
              value: link.id,
              label: link.label,
              description: `${format.day(link.day)} · ${t('jobs.left', {amount: format.money(link.owed)})}`,
            })),
          ]}
          value={linkId}
          onChange={chooseLink}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
