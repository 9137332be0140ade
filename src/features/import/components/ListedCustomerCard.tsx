import type {ListedCustomer} from '@ustapad/core/features/spreadsheet/rows/outcome';
import type {ReactNode} from 'react';

import {CustomerBalance} from '@components/customers';
import {Card, FigureRow, Text} from '@components/ui';

export function ListedCustomerCard({
  customer,
}: {
  customer: ListedCustomer;
}): ReactNode {
  const {name, phone, address, group, tags, balance} = customer;
  const details = [phone, address, group, ...tags].filter(Boolean).join(' · ');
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
      </FigureRow>
    </Card>
  );
}
