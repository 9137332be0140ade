import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useBook} from '../../../hooks/useBook';
import type {TaskState} from '../../../hooks/useLongTask';
import type {Layout} from '../layout/layout';
import {
  previewImport,
  type Destination,
  type Preview,
  type Question,
} from '../preview';
import type {Sheet} from '../sheet';

/** A list that has been read, with the user's corrections so far. */
export interface OpenList {
  sheets: readonly Sheet[];
  sheet: Sheet;
  layout: Layout;
}

export interface ListCheck {
  /** The last check of this file that finished. */
  latest: {list: OpenList; result: Preview | Question} | null;
  /** False from a correction, or a change to the book, until its check has finished. */
  isCurrent: boolean;
  /** Null for a short list, which is checked at once. */
  progress: TaskState['progress'];
}

interface Request {
  list: OpenList;
  book: Destination;
}

class Superseded extends Error {}

/** Works out what importing the list would do, while the screen stays in use. */
export function useListCheck(list: OpenList | null): ListCheck {
  const {t} = useTranslation();
  const customers = useBook(book => book.customers);
  const records = useBook(book => book.records);
  const currency = useBook(book => book.settings.currency);
  const country = useBook(book => book.settings.country);
  const request = useMemo(
    (): Request | null =>
      list && {list, book: {customers, records, currency, country}},
    [list, customers, records, currency, country],
  );
  const [answer, setAnswer] = useState<
    Request & {result: Preview | Question}
  >();
  const [ratio, setRatio] = useState<number | null>(null);

  useEffect(() => {
    if (!request) return undefined;
    const {sheet, layout} = request.list;
    let isWanted = true;

    function report(done: number, total: number): void {
      if (!isWanted) throw new Superseded();
      setRatio(done / total);
    }

    previewImport(sheet, layout, request.book, report).then(
      result => {
        if (!isWanted) return;
        setAnswer({...request, result});
        setRatio(null);
      },
      (error: unknown) => {
        if (error instanceof Superseded) return;
        // Thrown while rendering, or the progress would stay for ever.
        setAnswer(() => {
          throw error;
        });
      },
    );
    return () => {
      isWanted = false;
    };
  }, [request]);

  const latest = answer && answer.list.sheets === list?.sheets ? answer : null;
  return {
    latest,
    isCurrent: latest !== null && latest.book === request?.book,
    progress:
      ratio === null ? null : {label: t('spreadsheet.progress.reading'), ratio},
  };
}
