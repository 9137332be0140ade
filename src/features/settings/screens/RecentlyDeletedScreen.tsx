import {recentlyDeleted} from '@ustapad/core/domain/deletion/recentlyDeleted';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FirstDownloadGate} from '@components/sync';
import {EmptyState, List, Screen, Text} from '@components/ui';
import {DeletedCard} from '../components/DeletedCard';

export function RecentlyDeletedScreen(): ReactNode {
  const {t} = useTranslation();
  const book = useBook(whole => whole);
  const items = useMemo(() => recentlyDeleted(book), [book]);

  return (
    <Screen title={t('settings.recentlyDeleted')} scroll={items.length === 0}>
      <FirstDownloadGate>
        {items.length === 0 ? (
          <EmptyState
            icon="delete-clock-outline"
            title={t('data.deleted.none')}
            message={t('data.deleted.noneHint')}
          />
        ) : (
          <List
            data={items}
            keyExtractor={({record}) => record.id}
            header={<Text variant="secondary">{t('data.deleted.about')}</Text>}
            renderItem={({item}) => <DeletedCard item={item} />}
          />
        )}
      </FirstDownloadGate>
    </Screen>
  );
}
