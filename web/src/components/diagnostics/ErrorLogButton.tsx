import {useDiagnostics} from '@ustapad/core/hooks/diagnostics/useDiagnostics';
import {Download} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui/Button';
import {downloadFile} from '@services/files';

export function ErrorLogButton(): ReactNode {
  const {t} = useTranslation();
  const {makeLogFile} = useDiagnostics();
  return (
    <Button
      icon={Download}
      onClick={() => void makeLogFile().then(downloadFile)}>
      {t('diagnostics.download')}
    </Button>
  );
}
