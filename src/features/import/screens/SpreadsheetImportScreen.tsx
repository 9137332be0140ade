import {useSpreadsheetImport} from '@ustapad/core/features/spreadsheet/hooks/useSpreadsheetImport';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {LeaveGuard, ProgressScreen} from '@components/ui';
import {ImportResult} from '../components/ImportResult';
import {ImportReview} from '../components/ImportReview';
import {ListChooser} from '../components/ListChooser';

export function SpreadsheetImportScreen(): ReactNode {
  const {t} = useTranslation();
  const flow = useSpreadsheetImport();
  const {progress, result, review} = flow;
  // Kept through every step, so that a row that was held back can be corrected.
  const [pasted, setPasted] = useState('');
  const [imported, setImported] = useState('');
  const hasNewText = pasted !== '' && pasted !== imported;

  function startOver(): void {
    setImported(pasted);
    flow.reset();
  }

  if (progress)
    return (
      <ProgressScreen title={t('spreadsheet.title')} progress={progress} />
    );
  if (result)
    return <ImportResult flow={flow} result={result} onStartOver={startOver} />;
  return (
    <>
      {review ? (
        <ImportReview flow={flow} review={review} />
      ) : (
        <ListChooser flow={flow} pasted={pasted} onPastedChange={setPasted} />
      )}
      <LeaveGuard
        when={review !== null || hasNewText}
        title={t('data.import.leave.title')}
        message={t('data.import.leave.message')}
        confirmLabel={t('data.import.leave.confirm')}
        cancelLabel={t('data.import.leave.stay')}
      />
    </>
  );
}
