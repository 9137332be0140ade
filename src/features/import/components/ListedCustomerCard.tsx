import type {ListedCustomer} from '@ustapad/core/features/spreadsheet/rows/outcome';
import {scheduleText} from '@ustapad/core/features/spreadsheet/wording';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerBalance} from '@components/customers';
import {Card, FigureRow, Text} from '@components/ui';

export function ListedCustomerCard({
  customer,
}: {
  customer: ListedCustomer;
}): ReactNode {
  const {t} = useTranslation();
  const schedule = scheduleText(customer, useFormat(), t);
  const {name, phone, email, address, group, tags, balance} = customer;
  const details = [phone, email, address, group, ...tags]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card className="flex-row">
      <FigureRow figure={<CustomerBalance ledger={{balance, overdue: 0}} />}>
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        {details ? (
          <Text variant="secondary" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
        {schedule ? <Text variant="secondary">{schedule}</Text> : null}
      </FigureRow>
    </Card>
  );
}
