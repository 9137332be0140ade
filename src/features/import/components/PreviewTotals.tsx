import type {ShownPreview} from '@ustapad/core/features/spreadsheet/describePreview';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SummaryCard, Text, type Tile} from '@components/ui';

export function PreviewTotals({preview}: {preview: ShownPreview}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const parts: Tile[] = [
    {
      label: t('spreadsheet.review.owed'),
      value: format.money(preview.owed),
      tone: 'owed',
    },
    {
      label: t('spreadsheet.review.credit'),
      value: format.money(preview.credit),
      tone: 'paid',
    },
  ];

  return (
    <SummaryCard
      headline={{
        label: t('spreadsheet.review.total'),
        value: format.money(preview.total),
      }}
      tiles={preview.credit > 0 ? parts : []}>
      <Text variant="caption" tone="mutedOnDark">
        {t('spreadsheet.review.totalHint')}
      </Text>
    </SummaryCard>
  );
}
