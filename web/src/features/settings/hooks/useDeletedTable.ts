import {
  recentlyDeleted,
  type DeletedItem,
} from '@ustapad/core/domain/deletion/recentlyDeleted';
import type {Book} from '@ustapad/core/domain/ledger/book';
import {dayOf} from '@ustapad/core/domain/values/days';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeChange, type ChangeText} from '@ustapad/core/i18n/changeText';
import type {Formatter} from '@ustapad/core/i18n/format';
import type {Translate} from '@ustapad/core/i18n/i18n';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useTable, type Table, type TableSpec} from '@components/table/useTable';

function specOf(
  book: Book,
  t: Translate,
  format: Formatter,
): TableSpec<DeletedItem> {
  const textOf = (item: DeletedItem): ChangeText =>
    describeChange(item, book, t, format);
  return {
    fields: [
      {
        id: 'when',
        title: t('web.when'),
        type: 'day',
        value: ({deletedAt}) => dayOf(deletedAt),
      },
      {
        id: 'type',
        title: t('activity.filter'),
        type: 'text',
        value: item => textOf(item).title,
      },
      {
        id: 'record',
        title: t('web.deletedRecord'),
        type: 'text',
        value: item => textOf(item).detail,
      },
    ],
    filters: [],
    searchIn: item => Object.values(textOf(item)),
  };
}

export function useDeletedTable(): Table<DeletedItem> {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const items = useMemo(() => recentlyDeleted(book), [book]);
  const spec = useMemo(() => specOf(book, t, format), [book, format, t]);
  return useTable(items, spec);
}
