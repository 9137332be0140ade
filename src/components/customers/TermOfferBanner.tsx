import {
  useTermOffer,
  type TermOfferPlace,
} from '@ustapad/core/hooks/settings/useTermOffer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Banner} from '@components/ui';

export function TermOfferBanner({place}: TermOfferPlace): ReactNode {
  const {t} = useTranslation();
  const {run, isRunning} = useAction();
  const offer = useTermOffer({place});

  if (!offer) return null;
  if (isRunning) return <Banner message={t('settings.termOffer.working')} />;
  return (
    <Banner
      message={offer.question}
      action={{
        label: t('settings.termOffer.accept'),
        onPress: () =>
          run(offer.accept, {
            done: t('settings.termOffer.done'),
            undo: undo => undo(),
          }),
      }}
      secondaryAction={{
        label: t('settings.termOffer.decline'),
        onPress: () => run(offer.decline),
      }}
    />
  );
}
