import {useSetUpOffer} from '@ustapad/core/hooks/settings/useSetUpOffer';
import {Store} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {openDialog} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {Button} from '@components/ui/Button';
import {IconBadge} from '@components/ui/IconBadge';

export function SetUpCard(): ReactNode {
  const {t} = useTranslation();
  const run = useAction();
  const offer = useSetUpOffer();
  if (!offer) return null;

  const putOff = async (): Promise<void> => {
    const undo = await offer.putOff();
    showToast({message: t('setUp.putOffDone'), undo});
  };
  return (
    <section className="card flex flex-wrap items-center gap-3 p-4">
      <IconBadge icon={Store} tone="brand" />
      <div className="min-w-0 flex-1 basis-48">
        <h2 className="font-semibold">{t('setUp.title')}</h2>
        <p className="text-muted">{offer.summary}</p>
      </div>
      <div className="ml-auto flex gap-2">
        <Button variant="quiet" onClick={() => run(putOff)}>
          {t('setUp.putOff')}
        </Button>
        <Button variant="primary" onClick={() => openDialog({type: 'setUp'})}>
          {t('setUp.open')}
        </Button>
      </div>
    </section>
  );
}
