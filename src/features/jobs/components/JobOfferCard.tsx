import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import type {ReactNode} from 'react';

import {Card, ChoiceRow} from '@components/ui';

export function JobOfferCard({offer}: Pick<JobForm, 'offer'>): ReactNode {
  if (!offer) return null;
  return (
    <Card flush>
      <ChoiceRow
        title={offer.label}
        subtitle={offer.hint}
        checked={offer.isTicked}
        onPress={offer.toggle}
      />
    </Card>
  );
}
