import {
  useTermOffer,
  type TermOfferPlace,
} from '@ustapad/core/hooks/settings/useTermOffer';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

export function TermOfferNotice({place}: TermOfferPlace): ReactNode {
  const {t} = useTranslation();
  const run = useAction();
  const [isDating, setIsDating] = useState(false);
  const offer = useTermOffer({place});
  if (!offer) return null;

  const accept = async (): Promise<void> => {
    setIsDating(true);
    const undo = await offer.accept().finally(() => setIsDating(false));
    showToast({message: t('settings.termOffer.done'), undo});
  };
  const answers = (
    <>
      <Button
        isSmall
        isBusy={isDating}
        disabled={isDating}
        onClick={() => run(accept)}>
        {t('settings.termOffer.accept')}
      </Button>
      <Button isSmall variant="quiet" onClick={() => run(offer.decline)}>
        {t('settings.termOffer.decline')}
      </Button>
    </>
  );
  return (
    <Notice kind="info" actions={answers}>
      {offer.question}
    </Notice>
  );
}
