import {useDiagnostics} from '@ustapad/core/hooks/diagnostics/useDiagnostics';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/providers/ServicesProvider';
import type {Action} from '@components/ui/action';
import {useAction} from './useAction';

export function useShareErrorLog(): Action {
  const {t} = useTranslation();
  const {files} = useServices();
  const {makeLogFile} = useDiagnostics();
  const {run} = useAction();
  return {
    label: t('diagnostics.share'),
    onPress: () => void run(async () => files.share(await makeLogFile())),
  };
}
