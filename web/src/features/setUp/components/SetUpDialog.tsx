import {useSetUpForm} from '@ustapad/core/forms/settings/useSetUpForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {ChoiceField} from '@components/form/ChoiceField';
import {TextField} from '@components/form/TextField';
import {PaymentDetailFields} from '@components/howToPay/PaymentDetailFields';
import {CountryAndCurrency} from '@components/settings/CountryAndCurrency';

export function SetUpDialog(): ReactNode {
  const {t} = useTranslation();
  const saving = useSetUpForm();
  const {form} = saving;

  return (
    <FormDialog
      title={t('setUp.title')}
      saving={saving}
      onClose={closeDialog}
      onSaved={() => showToast({message: t('setUp.done')})}>
      <p className="text-muted">{t('setUp.about')}</p>
      <TextField
        data-first
        form={form}
        name="businessName"
        label={t('settings.business.name')}
        hint={t('setUp.nameHint')}
      />
      <CountryAndCurrency form={form} />
      <ChoiceField
        form={form}
        name="paymentTermDays"
        label={t('setUp.term')}
        choices={saving.terms}
      />
      <div className="border-t border-border pt-4">
        <h3 className="font-semibold">{t('howToPay.settings.title')}</h3>
        <p className="text-muted">{t('setUp.howToPayHint')}</p>
      </div>
      <PaymentDetailFields form={form} country={saving.country} />
    </FormDialog>
  );
}
