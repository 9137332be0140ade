import {restoreRecord} from '@ustapad/core/data/actions/deletion/deletion';
import type {DeletedItem} from '@ustapad/core/domain/deletion/recentlyDeleted';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useResultText} from '@ustapad/core/hooks/useResultText';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {describeChange} from '@ustapad/core/i18n/changeText';
import {Trash2} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {Moment, TwoLines} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import {RecordTable} from '@components/table/RecordTable';
import {TableCard} from '@components/table/TableCard';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {useDeletedTable} from '../hooks/useDeletedTable';

export function RecentlyDeletedPage(): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const format = useFormat();
  const account = useAccount();
  const run = useAction();
  const book = useBook(state => state);
  const table = useDeletedTable();

  async function bringBack({
    collection,
    record,
    hasNamesake,
  }: DeletedItem): Promise<void> {
    await restoreRecord(account.db, collection, record.id);
    const message = t(`data.deleted.${hasNamesake ? 'joined' : 'broughtBack'}`);
    showToast(resultText(message, collection, record.id));
  }

  const columns: Column<DeletedItem>[] = [
    {
      title: t('web.deletedRecord'),
      sortBy: 'record',
      cell: item => {
        const {title, detail} = describeChange(item, book, t, format);
        return (
          <TwoLines detail={title}>
            <p className="truncate font-medium">{detail}</p>
          </TwoLines>
        );
      },
    },
    {
      title: t('web.when'),
      sortBy: 'when',
      className: 'w-36 max-md:hidden',
      cell: ({deletedAt}) => <Moment at={deletedAt} />,
    },
    {
      title: t('web.actions'),
      hidesTitle: true,
      className: 'w-36 text-right',
      cell: item => (
        <Button isSmall onClick={() => run(() => bringBack(item))}>
          {t('data.deleted.bringBack')}
        </Button>
      ),
    },
  ];
  const empty = (
    <EmptyState
      icon={Trash2}
      title={t('data.deleted.none')}
      message={t('data.deleted.noneHint')}
    />
  );
  return (
    <TableCard>
      <RecordTable
        label={t('settings.recentlyDeleted')}
        columns={columns}
        table={table}
        search={{label: t('common.search')}}
        totals={[]}
        keyOf={({record}) => record.id}
        empty={empty}
      />
    </TableCard>
  );
}
