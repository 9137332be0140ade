import type {CsvFile} from '@ustapad/core/features/spreadsheet/writeCsv';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useServices} from '@/providers/ServicesProvider';
import {Button} from '@components/ui';

interface ExportButtonProps {
  label: string;
  makeFile: () => CsvFile | Promise<CsvFile>;
}

export function ExportButton({label, makeFile}: ExportButtonProps): ReactNode {
  const {t} = useTranslation();
  const {files} = useServices();
  const {run, isRunning} = useAction();
  return (
    <Button
      variant="secondary"
      icon="tray-arrow-up"
      label={label}
      busy={isRunning}
      onPress={() =>
        run(async () => files.share(await makeFile()), {
          failed: t('reports.exportFailed'),
        })
      }
    />
  );
}
