import type {UnreachableReason} from '@ustapad/core/domain/messages/reach';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useBook} from '@ustapad/core/hooks/useBook';
import {countryName} from '@ustapad/core/i18n/countries';
import {PhoneOff} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {closeDialog, openDialog} from '@/store/dialog.store';
import {Button, buttonClass} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';

/** Why a customer cannot be messaged. A good number also fails when the account's country is wrong. */
export function Unreachable({
  customerId,
  reason,
}: {
  customerId: Id;
  reason: UnreachableReason;
}): ReactNode {
  const {t} = useTranslation();
  const phone = useBook(book => book.ledgers.get(customerId)?.customer.phone);
  const country = useBook(({settings}) =>
    countryName(settings.country, settings.language),
  );
  const title =
    reason === 'otherCountry'
      ? t('messages.unreachable.readAs', {phone, country})
      : t(reason === 'noPhone' ? 'messages.noPhone' : 'messages.invalidPhone');
  return (
    <EmptyState icon={PhoneOff} title={title}>
      <Button
        data-first
        variant="primary"
        onClick={() => openDialog({type: 'customer', customerId})}>
        {t('messages.editPhone')}
      </Button>
      {reason === 'otherCountry' && (
        <Link
          to="/settings"
          onClick={closeDialog}
          className={buttonClass('secondary')}>
          {t('messages.unreachable.changeCountry')}
        </Link>
      )}
    </EmptyState>
  );
}
