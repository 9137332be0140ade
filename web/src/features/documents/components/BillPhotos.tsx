import type {Bill} from '@ustapad/core/hooks/ledger/useBill';
import {usePhotoUri} from '@ustapad/core/hooks/ledger/usePhoto';
import {ImageIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FieldGroup} from '@components/form/Field';

export function BillPhotos({bill}: {bill: Bill}): ReactNode {
  const {t} = useTranslation();
  if (bill.job.photoKeys.length === 0) return null;
  return (
    <div className="px-page pb-3 sm:px-6">
      <FieldGroup label={t('bill.choosePhotos')}>
        {bill.job.photoKeys.map(key => (
          <PhotoChoice key={key} bill={bill} photoKey={key} />
        ))}
      </FieldGroup>
    </div>
  );
}

/** A photo can be chosen once it has downloaded. */
function PhotoChoice({
  bill,
  photoKey,
}: {
  bill: Bill;
  photoKey: string;
}): ReactNode {
  const {t} = useTranslation();
  const {data: uri} = usePhotoUri(photoKey);
  const {photoKeys} = bill.job;
  return (
    <label
      title={uri ? undefined : t('photos.notHere')}
      className="relative grid size-16 cursor-pointer place-items-center overflow-hidden rounded-control bg-shade text-muted">
      {uri ? (
        <img src={uri} alt="" className="size-16 object-cover" />
      ) : (
        <ImageIcon size={20} />
      )}
      <input
        type="checkbox"
        aria-label={t('photos.position', {
          position: photoKeys.indexOf(photoKey) + 1,
          total: photoKeys.length,
        })}
        checked={bill.chosenPhotos.includes(photoKey)}
        disabled={!uri}
        onChange={() => bill.togglePhoto(photoKey)}
        className="absolute right-1.5 top-1.5 size-5 accent-brand"
      />
    </label>
  );
}
