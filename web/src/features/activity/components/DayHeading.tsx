import type {Day} from '@ustapad/core/domain/records/fields';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeTakings} from '@ustapad/core/i18n/takingsText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DayName} from '@components/table/cells';

export function DayHeading({day}: {day: Day}): ReactNode {
  const {t} = useTranslation();
  const book = useBook(state => state);
  const {totals, parts} = describeTakings(day, book, t, useFormat());
  const partsText = parts.join(' · ');
  return (
    <div className="justify-between gap-6 max-md:text-caption md:flex md:items-center">
      <h2 className="font-semibold">
        <DayName day={day} />
      </h2>
      <div className="min-w-0 tabular-nums md:text-right">
        <div className="truncate font-medium">{totals.join(' · ')}</div>
        <div title={partsText} className="truncate text-caption text-muted">
          {partsText}
        </div>
      </div>
    </div>
  );
}
