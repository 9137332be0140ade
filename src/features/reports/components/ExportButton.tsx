import type {Book} from '@ustapad/core/domain/ledger/book';
import {exportCustomers} from '@ustapad/core/features/spreadsheet/exportCustomers';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useServices} from '@/providers/ServicesProvider';
import {Button} from '@components/ui';

export function ExportButton({book}: {book: Book}): ReactNode {
  const {t} = useTranslation();
  const {files} = useServices();
  const {run, isRunning} = useAction();
  return (
    <Button
      variant="secondary"
      icon="tray-arrow-up"
      label={t('spreadsheet.export.action')}
      busy={isRunning}
      onPress={() =>
        run(() => files.share(exportCustomers(book)), {
          failed: t('reports.exportFailed'),
        })
      }
    />
  );
}
