import type {ShownPreview} from '@ustapad/core/features/spreadsheet/describePreview';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui/Button';
import {ListRow} from '@components/ui/ListRow';
import {SectionCard} from '@components/ui/SectionCard';

const FIRST_ROWS = 5;
const MORE_ROWS = 100;

interface SkippedRowsCardProps {
  preview: ShownPreview;
  list: 'heldBack' | 'leftOut';
  about?: string;
}

export function SkippedRowsCard({
  preview,
  list,
  about,
}: SkippedRowsCardProps): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  const rows = preview[list];
  if (rows.length === 0) return null;
  return (
    <SectionCard
      title={t(`spreadsheet.review.${list}`, {count: rows.length})}
      about={about}>
      <ul>
        {rows
          .slice(0, shown)
          .map(preview.describe)
          .map(({label, cells, reason}) => (
            <ListRow key={label} title={`${label}: ${cells}`} detail={reason} />
          ))}
      </ul>
      {rows.length > shown && (
        <Button isSmall onClick={() => setShown(shown + MORE_ROWS)}>
          {t('spreadsheet.review.showMore')}
        </Button>
      )}
    </SectionCard>
  );
}
