import {removeLogo, setLogo} from '@ustapad/core/data/actions/settings/logo';
import {useLogo} from '@ustapad/core/hooks/ledger/usePhoto';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';

import {useAction} from '@/hooks/useAction';
import {usePickedPhotos} from '@/hooks/usePickedPhotos';
import {useServices} from '@/providers/ServicesProvider';
import {ActionSheet, ListRow} from '@components/ui';

const PREVIEW = {width: 64, height: 40};

export function LogoRow(): ReactNode {
  const {t} = useTranslation();
  const account = useAccount();
  const {photoPicker} = useServices();
  const pickedPhotos = usePickedPhotos();
  const hasLogo = useBook(book => book.settings.logoKey !== null);
  const logo = useLogo();
  const [isAsking, setIsAsking] = useState(false);
  const {run} = useAction();

  function choose(): void {
    void run(async () => {
      const [uri] = pickedPhotos(await photoPicker.fromGallery(1));
      if (uri) await setLogo(account, uri);
    });
  }

  function remove(): void {
    void run(() => removeLogo(account), {
      done: t('documents.logo.removed'),
      undo: putBack => putBack(),
    });
  }

  return (
    <>
      <ListRow
        icon="image-outline"
        title={t(hasLogo ? 'documents.logo.title' : 'documents.logo.add')}
        subtitle={t('documents.logo.about')}
        trailing={
          logo ? (
            <Image source={{uri: logo}} resizeMode="contain" style={PREVIEW} />
          ) : undefined
        }
        onPress={hasLogo ? () => setIsAsking(true) : choose}
      />
      <ActionSheet
        visible={isAsking}
        title={t('documents.logo.title')}
        onClose={() => setIsAsking(false)}
        actions={[
          {
            icon: 'image-edit-outline',
            label: t('documents.logo.change'),
            onPress: choose,
          },
          {
            icon: 'trash-can-outline',
            label: t('documents.logo.remove'),
            destructive: true,
            onPress: remove,
          },
        ]}
      />
    </>
  );
}
