import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {letScreenRedraw} from '../../../data/scheduling';
import {useErrorText} from '../../../hooks/useErrorText';
import {useLongTask, type TaskState} from '../../../hooks/useLongTask';
import {useAccount} from '../../../hooks/useSession';
import {
  createImport,
  lastImportedCustomers,
  undoLastImport,
} from '../actions/spreadsheetImport';
import {readFileSheets, readTextSheets, type Sheets} from '../file/readSheets';
import {UnreadableFile} from '../file/UnreadableFile';
import {guessLayout, likeliestSheet} from '../layout/guessLayout';
import {
  importedText,
  undoneText,
  unreadableText,
  type ResultText,
} from '../wording';
import {useListCheck, type OpenList} from './useListCheck';
import {useSheetReview, type SheetReview} from './useSheetReview';

type Stage = 'reading' | 'importing' | 'undoing';

/** Show the `result` if there is one, else the `review`, else the choice of a list. */
export interface ImportFlow extends TaskState {
  /** A file over `LIMITS.spreadsheetBytes` need not be read. */
  open(file: Uint8Array | 'tooLarge'): Promise<boolean>;
  paste(text: string): Promise<boolean>;
  review: SheetReview | null;
  canImport: boolean;
  /** After a failure the review stays, with the customers who are still missing. */
  start(): Promise<boolean>;
  result: ResultText | null;
  /** How many customers this device's last import added, on an earlier visit too. */
  undoable: number;
  undo(): Promise<boolean>;
  /** Back to choosing a list. */
  reset(): void;
}

export function useSpreadsheetImport(): ImportFlow {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const account = useAccount();
  const {failure, run, clearFailure, ...task} = useLongTask<Stage>(
    stage => t(`spreadsheet.progress.${stage}`),
    error =>
      error instanceof UnreadableFile
        ? unreadableText(error, t)
        : errorText(error),
  );
  const [list, setList] = useState<OpenList | null>(null);
  const [importCustomers, setImportCustomers] = useState(() =>
    createImport(account),
  );
  const [result, setResult] = useState<ResultText | null>(null);
  const check = useListCheck(list);
  const review = useSheetReview(list, check, setList);
  const undoable = useUndoableCount(result);

  // To the user, a list's first check is still part of reading it.
  const reading = {label: t('spreadsheet.progress.reading'), ratio: null};
  const progress =
    list && !review ? (check.progress ?? reading) : task.progress;
  const preview = check.isCurrent ? review?.preview : null;
  const canImport =
    !!preview && preview.customers.length > 0 && progress === null;

  function reset(): void {
    clearFailure();
    setList(null);
    setResult(null);
  }

  function read(readSheets: () => Promise<Sheets>): Promise<boolean> {
    return run(async begin => {
      reset();
      begin('reading');
      // Decoding holds up the screen, so let it show the progress first.
      await letScreenRedraw();
      const sheets = await readSheets();
      const sheet = likeliestSheet(sheets);
      setList({sheets, sheet, layout: guessLayout(sheet)});
      setImportCustomers(() => createImport(account));
    });
  }

  function finish(text: ResultText): void {
    setList(null);
    setResult(text);
  }

  async function start(): Promise<boolean> {
    if (!canImport) return false;
    return run(async begin => {
      await importCustomers(preview.customers, begin('importing'));
      finish(importedText(preview, t));
    });
  }

  function undo(): Promise<boolean> {
    return run(async begin => {
      const {removed, kept} = await undoLastImport(
        account.db,
        begin('undoing'),
      );
      finish(undoneText(removed, kept, t));
    });
  }

  return {
    progress,
    failure,
    open: file =>
      read(async () => {
        if (file === 'tooLarge') throw new UnreadableFile('tooLarge');
        return readFileSheets(file);
      }),
    paste: text => read(() => readTextSheets(text)),
    review,
    canImport,
    start,
    result,
    undoable,
    undo,
    reset,
  };
}

/** Read again after each result. If storage cannot be read, undo is not offered. */
function useUndoableCount(result: ResultText | null): number {
  const {db} = useAccount();
  const [count, setCount] = useState(0);
  useEffect(() => {
    lastImportedCustomers(db).then(
      ids => setCount(ids.length),
      () => setCount(0),
    );
  }, [db, result]);
  return count;
}
