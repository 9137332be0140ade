import type {ShownPreview} from '@ustapad/core/features/spreadsheet/describePreview';
import {scheduleText} from '@ustapad/core/features/spreadsheet/wording';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {UserCheck} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount, TwoLines} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import {DataTable} from '@components/table/DataTable';
import {TableCard} from '@components/table/TableCard';
import {EmptyState} from '@components/ui/EmptyState';
import {SummaryCard, Tile} from '@components/ui/SummaryCard';
import {SkippedRowsCard} from './SkippedRowsCard';

export function ImportPreview({preview}: {preview: ShownPreview}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const columns: Column<ShownPreview['customers'][number]>[] = [
    {
      title: t('customers.field.name'),
      cell: ({name, phone, email}) => (
        <TwoLines detail={[phone, email].filter(Boolean).join(' · ')}>
          <p className="truncate font-medium">{name}</p>
        </TwoLines>
      ),
    },
    {
      title: t('customers.details'),
      className: 'max-md:hidden',
      cell: ({address, group, tags, ...schedule}) => (
        <TwoLines
          detail={[scheduleText(schedule, format, t), group, ...tags]
            .filter(Boolean)
            .join(' · ')}>
          <p className="truncate">{address}</p>
        </TwoLines>
      ),
    },
    {
      title: t('customers.field.opening'),
      className: 'w-40 text-right',
      cell: ({balance}) => (
        <Amount value={balance} tone={balance < 0 ? 'paid' : undefined} />
      ),
    },
  ];

  return (
    <>
      <SummaryCard>
        <Tile
          label={t('spreadsheet.review.owed')}
          value={format.money(preview.owed)}
          tone="owed"
        />
        <Tile
          label={t('spreadsheet.review.credit')}
          value={format.money(preview.credit)}
          tone="paid"
        />
        <Tile
          label={t('spreadsheet.review.total')}
          value={format.money(preview.total)}
        />
      </SummaryCard>
      <SkippedRowsCard
        preview={preview}
        list="heldBack"
        about={t('spreadsheet.review.heldBackHint')}
      />
      <SkippedRowsCard preview={preview} list="leftOut" />
      <TableCard>
        <DataTable
          label={t('spreadsheet.review.preview')}
          columns={columns}
          rows={preview.customers}
          keyOf={({row}) => String(row)}
          empty={
            <EmptyState
              icon={UserCheck}
              title={t('spreadsheet.review.nothingNew')}
            />
          }
        />
      </TableCard>
    </>
  );
}
