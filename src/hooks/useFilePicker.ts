import type {IncomingFile} from '@ustapad/core/documents/files';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/providers/ServicesProvider';
import {useAction} from './useAction';

interface FilePicker {
  pick: () => Promise<boolean>;
  /** True while the picker is open, and while the phone fetches the file from a cloud drive. */
  isPicking: boolean;
}

export function useFilePicker(
  maxBytes: number,
  onPicked: (file: IncomingFile | 'tooLarge') => unknown,
): FilePicker {
  const {t} = useTranslation();
  const {files} = useServices();
  const {run, isRunning} = useAction();

  async function pick(): Promise<void> {
    const result = await files.pick(maxBytes);
    if (result.status === 'picked') await onPicked(result.file);
    if (result.status === 'tooLarge') await onPicked('tooLarge');
  }

  return {
    pick: () => run(pick, {failed: t('backup.refused.unreadable')}),
    isPicking: isRunning,
  };
}
