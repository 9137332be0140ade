import type {Period} from '@ustapad/core/domain/values/periods';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import {Download} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Button} from '@components/ui/Button';
import {downloadFile} from '@services/files';
import type {Table} from './useTable';

interface ExportButtonProps<Row> {
  name: string;
  period?: Period | null;
  table: Table<Row>;
}

export function ExportButton<Row>({
  name,
  period,
  table,
}: ExportButtonProps<Row>): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const today = useBook(book => book.today);
  const run = useAction();

  async function download(): Promise<void> {
    const {exportTable} =
      await import('@ustapad/core/features/spreadsheet/exportTable');
    const days = period ? [period.from, period.to] : [today];
    downloadFile(exportTable([name, ...days], table, language));
  }

  return (
    <Button
      isSmall
      icon={Download}
      className="shrink-0"
      onClick={() => run(download)}>
      <span className="max-sm:sr-only">{t('web.table.export')}</span>
    </Button>
  );
}
