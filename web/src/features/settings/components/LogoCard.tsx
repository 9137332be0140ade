import {removeLogo, setLogo} from '@ustapad/core/data/actions/settings/logo';
import {useLogo} from '@ustapad/core/hooks/ledger/usePhoto';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {ImagePlus, Trash2} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {FileDrop} from '@components/form/FileDrop';
import {Button} from '@components/ui/Button';
import {SectionCard} from '@components/ui/SectionCard';
import {pickPhoto} from '@services/pickedPhotos';

export function LogoCard(): ReactNode {
  const {t} = useTranslation();
  const account = useAccount();
  const hasLogo = useBook(book => book.settings.logoKey !== null);
  const logo = useLogo();
  const run = useAction();

  function choose([file]: [File, ...File[]]): void {
    run(async () => setLogo(account, await pickPhoto(file)));
  }

  function remove(): void {
    run(async () => {
      const undo = await removeLogo(account);
      showToast({message: t('documents.logo.removed'), undo});
    });
  }

  return (
    <SectionCard
      title={t('documents.logo.title')}
      about={t('documents.logo.about')}
      action={
        hasLogo && (
          <Button icon={Trash2} onClick={remove}>
            {t('documents.logo.remove')}
          </Button>
        )
      }>
      <div className="flex flex-wrap items-center gap-4">
        {logo && (
          <img
            src={logo}
            alt={t('documents.logo.title')}
            className="max-h-16 max-w-40"
          />
        )}
        <FileDrop
          icon={ImagePlus}
          label={t(hasLogo ? 'documents.logo.change' : 'documents.logo.add')}
          accept="image/*"
          onFiles={choose}
        />
      </div>
    </SectionCard>
  );
}
