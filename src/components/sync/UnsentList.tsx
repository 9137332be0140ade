import type {ErrorCode} from '@ustapad/core/data/AppError';
import type {UnsentChange} from '@ustapad/core/data/sync/unsent';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeChange} from '@ustapad/core/i18n/changeText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListSection, Text} from '@components/ui';

const MOST_LISTED = 8;

interface UnsentListProps {
  title: string;
  records: readonly {change: UnsentChange; reason?: ErrorCode}[];
  photos: {count: number; reason?: ErrorCode};
}

export function UnsentList({
  title,
  records,
  photos,
}: UnsentListProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const unlisted = records.length - MOST_LISTED;

  if (records.length + photos.count === 0) return null;
  return (
    <ListSection title={title}>
      {records.slice(0, MOST_LISTED).map(({change, reason}) => (
        <UnsentRow
          key={change.record.id}
          {...describeChange(change, book, t, format)}
          reason={reason}
        />
      ))}
      {unlisted > 0 && (
        <UnsentRow title={t('sync.andMore', {count: unlisted})} />
      )}
      {photos.count > 0 && (
        <UnsentRow
          title={t('photos.count', {count: photos.count})}
          reason={photos.reason}
        />
      )}
    </ListSection>
  );
}

interface UnsentRowProps {
  title: string;
  detail?: string;
  reason?: ErrorCode;
}

function UnsentRow({title, detail, reason}: UnsentRowProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View accessible className="px-card py-2.5">
      <Text weight="medium">{title}</Text>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
      {reason && (
        <Text variant="secondary" tone="overdue">
          {t(`errors.${reason}`)}
        </Text>
      )}
    </View>
  );
}
