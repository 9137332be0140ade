import type {SparePhotosOffer} from '@ustapad/core/forms/ledger/useSparePhotos';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

export function SparePhotosNotice({
  offer,
}: {
  offer: SparePhotosOffer | undefined;
}): ReactNode {
  const {t} = useTranslation();
  if (!offer) return null;
  return (
    <Notice
      kind="warning"
      actions={
        <>
          {offer.add && (
            <Button isSmall onClick={offer.add}>
              {t('photos.spare.add')}
            </Button>
          )}
          <Button isSmall variant="quietDanger" onClick={offer.discard}>
            {t('photos.spare.discard')}
          </Button>
        </>
      }>
      {offer.message}
    </Notice>
  );
}
