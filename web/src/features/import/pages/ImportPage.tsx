import {useSpreadsheetImport} from '@ustapad/core/features/spreadsheet/hooks/useSpreadsheetImport';
import {CircleCheck} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {Button, buttonClass} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {SectionCard} from '@components/ui/SectionCard';
import {TaskStatus} from '@components/ui/TaskStatus';
import {ImportReview} from '../components/ImportReview';
import {ListChooser} from '../components/ListChooser';

export function ImportPage(): ReactNode {
  const {t} = useTranslation();
  const flow = useSpreadsheetImport();
  const {review, result, undoable} = flow;

  if (review) return <ImportReview flow={flow} review={review} />;
  return (
    <>
      <TaskStatus task={flow} />
      {result ? (
        <div role="status" className="card">
          <EmptyState
            icon={CircleCheck}
            title={result.title}
            message={result.lines.join(' ')}>
            <Button onClick={flow.reset}>
              {t('spreadsheet.review.startOver')}
            </Button>
            <Link to="/customers" className={buttonClass('primary')}>
              {t('spreadsheet.result.viewCustomers')}
            </Link>
          </EmptyState>
        </div>
      ) : (
        <ListChooser flow={flow} />
      )}
      {undoable > 0 && (
        <SectionCard
          title={t('spreadsheet.choose.lastImport', {count: undoable})}
          about={t('spreadsheet.result.undoHint')}
          action={
            <Button onClick={() => void flow.undo()}>
              {t('spreadsheet.result.undo')}
            </Button>
          }
        />
      )}
    </>
  );
}
