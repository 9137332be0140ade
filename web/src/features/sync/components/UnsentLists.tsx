import {useUnsent} from '@ustapad/core/hooks/sync/useSyncState';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeChange} from '@ustapad/core/i18n/changeText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ui/ListRow';

const MOST_LISTED = 8;

export function UnsentLists(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const {waiting, refused, waitingPhotos, refusedPhotos} = useUnsent();

  return (
    <>
      <UnsentList
        title={t('sync.refused')}
        records={refused.length}
        photos={refusedPhotos.length}
        photoDetail={refusedPhotos[0] && t(`errors.${refusedPhotos[0]}`)}>
        {refused.slice(0, MOST_LISTED).map(({change, reason}) => {
          const {title, detail} = describeChange(change, book, t, format);
          return (
            <ListRow
              key={change.record.id}
              title={detail ? `${title} · ${detail}` : title}
              detail={t(`errors.${reason}`)}
            />
          );
        })}
      </UnsentList>
      <UnsentList
        title={t('sync.waiting')}
        records={waiting.length}
        photos={waitingPhotos}>
        {waiting.slice(0, MOST_LISTED).map(change => (
          <ListRow
            key={change.record.id}
            {...describeChange(change, book, t, format)}
          />
        ))}
      </UnsentList>
    </>
  );
}

interface UnsentListProps {
  title: string;
  records: number;
  photos: number;
  photoDetail?: string;
  children: ReactNode;
}

function UnsentList({
  title,
  records,
  photos,
  photoDetail,
  children,
}: UnsentListProps): ReactNode {
  const {t} = useTranslation();
  if (records + photos === 0) return null;
  return (
    <div>
      <h3 className="pb-2 font-semibold">{title}</h3>
      <ul>
        {children}
        {records > MOST_LISTED && (
          <ListRow title={t('sync.andMore', {count: records - MOST_LISTED})} />
        )}
        {photos > 0 && (
          <ListRow
            title={t('photos.count', {count: photos})}
            detail={photoDetail}
          />
        )}
      </ul>
    </div>
  );
}
