import type {DeviceContact} from '@ustapad/core/domain/customers/contacts';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ProgressBar} from '@components/ui';
import type {ContactImport} from '../hooks/useContactImport';

interface ImportButtonProps {
  chosen: DeviceContact[];
  importing: ContactImport;
}

export function ImportButton({
  chosen,
  importing: {start, progress},
}: ImportButtonProps): ReactNode {
  const {t} = useTranslation();
  const count = chosen.length;
  const label = count === 0 ? t('contacts.choose') : t('contacts.add', {count});
  const isAdding = progress !== null;

  return (
    <>
      {isAdding && (
        <ProgressBar fraction={progress} label={t('contacts.adding')} />
      )}
      <Button
        label={isAdding ? t('contacts.adding') : label}
        busy={isAdding}
        disabled={count === 0 && !isAdding}
        onPress={() => start(chosen)}
      />
    </>
  );
}
