import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {useVisitRows} from '@ustapad/core/hooks/visits/useVisitRows';
import {Pencil, Plus} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {openDialog} from '@/store/dialog.store';
import {Button, IconButton} from '@components/ui/Button';
import {ListRow} from '@components/ui/ListRow';
import {SectionCard} from '@components/ui/SectionCard';

export function VisitsCard({ledger}: {ledger: Ledger}): ReactNode {
  const customerId = ledger.customer.id;
  const {t} = useTranslation();
  const rows = useVisitRows(ledger);
  const add = (
    <Button
      isSmall
      icon={Plus}
      onClick={() => openDialog({type: 'regularJob', customerId})}>
      {t('visits.regular.add')}
    </Button>
  );

  return (
    <SectionCard title={t('visits.title')} action={add}>
      {rows.length === 0 && <p className="text-muted">{t('visits.none')}</p>}
      <ul className="empty:hidden">
        {rows.map(({regularJobId, title, detail}) => (
          <ListRow
            key={regularJobId ?? customerId}
            title={title}
            detail={detail}>
            <IconButton
              icon={Pencil}
              label={`${t('common.edit')}: ${title}`}
              onClick={() =>
                regularJobId
                  ? openDialog({type: 'regularJob', customerId, regularJobId})
                  : openDialog({type: 'appointment', customerId})
              }
            />
          </ListRow>
        ))}
      </ul>
    </SectionCard>
  );
}
