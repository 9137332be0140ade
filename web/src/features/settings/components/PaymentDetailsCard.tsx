import {howToPayRows} from '@ustapad/core/documents/howToPay/howToPayLines';
import {useBook} from '@ustapad/core/hooks/useBook';
import {Pencil} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {openDialog} from '@/store/dialog.store';
import {Button} from '@components/ui/Button';
import {Fact} from '@components/ui/Fact';
import {SectionCard} from '@components/ui/SectionCard';

export function PaymentDetailsCard(): ReactNode {
  const {t} = useTranslation();
  const rows = howToPayRows(useBook(book => book.settings));
  return (
    <SectionCard
      title={t('howToPay.settings.title')}
      about={t('howToPay.settings.about')}
      action={
        <Button
          icon={Pencil}
          onClick={() => openDialog({type: 'paymentDetails'})}>
          {t(rows.length > 0 ? 'howToPay.edit' : 'howToPay.empty.action')}
        </Button>
      }>
      {rows.length > 0 && (
        <dl className="grid gap-x-8 gap-y-4 border-t pt-4 sm:grid-cols-2">
          {rows.map(({detail, label, value}) => (
            <Fact key={detail} label={label ?? t(`howToPay.details.${detail}`)}>
              {value}
            </Fact>
          ))}
        </dl>
      )}
    </SectionCard>
  );
}
