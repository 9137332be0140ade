import type {SkipReason} from '@ustapad/core/domain/messages/bulkSend';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ui';

const MOST_NAMES = 3;

interface SkippedRowProps {
  reason: SkipReason;
  customerIds: Id[];
}

export function SkippedRow({reason, customerIds}: SkippedRowProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const names = useBook(({records}) =>
    customerIds
      .slice(0, MOST_NAMES)
      .flatMap(id => records.customers.get(id)?.name ?? [])
      .join(', '),
  );
  const unnamed = customerIds.length - MOST_NAMES;
  return (
    <ListRow
      title={t(`messages.skipReasons.${reason}`)}
      subtitle={
        unnamed > 0
          ? t('messages.bulk.andMore', {names, count: unnamed})
          : names
      }
      value={format.count(customerIds.length)}
    />
  );
}
