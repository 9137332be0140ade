import {useResultText} from '@ustapad/core/hooks/useResultText';
import {
  deleteRecord,
  restoreRecord,
} from '@ustapad/core/data/actions/deletion/deletion';
import type {DeletedItem} from '@ustapad/core/domain/deletion/recentlyDeleted';
import {isEntry} from '@ustapad/core/domain/records/collections';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {describeChange} from '@ustapad/core/i18n/changeText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {ActionCard} from '@components/ui';

const ICONS = {
  customers: 'account-outline',
  jobs: 'wrench-outline',
  payments: 'cash',
  regularJobs: 'repeat',
  templates: 'message-text-outline',
  groups: 'account-multiple-outline',
  tags: 'tag-outline',
} as const;

export function DeletedCard({item}: {item: DeletedItem}): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const format = useFormat();
  const {db} = useAccount();
  const records = useBook(shown => shown.records);
  const {run} = useAction();
  const {collection, record, customer, deletedAt, hasNamesake} = item;
  const {title: kind, detail} = describeChange(item, {records}, t, format);
  const facts = [
    kind,
    isEntry(item) && format.money(item.record.amount),
    collection === 'jobs' && record.kind === 'work' && record.description,
  ];

  function bringBack(): void {
    const message = t(`data.deleted.${hasNamesake ? 'joined' : 'broughtBack'}`);
    void run(() => restoreRecord(db, collection, record.id), {
      done: resultText(message, collection, record.id),
      undo: hasNamesake
        ? undefined
        : () => deleteRecord(db, collection, record.id),
    });
  }

  return (
    <ActionCard
      icon={ICONS[collection]}
      title={customer?.name ?? detail}
      subtitle={facts.filter(Boolean).join(' · ')}
      note={t('data.deleted.at', {when: format.dateTime(deletedAt)})}
      action={{label: t('data.deleted.bringBack'), onPress: bringBack}}
    />
  );
}
