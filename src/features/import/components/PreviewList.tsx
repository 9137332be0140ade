import type {ShownPreview} from '@ustapad/core/features/spreadsheet/describePreview';
import type {
  ListedCustomer,
  SkippedRow,
} from '@ustapad/core/features/spreadsheet/rows/outcome';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ChipRow, FilterChip} from '@components/filters';
import {Banner, List, Text} from '@components/ui';
import {ListedCustomerCard} from './ListedCustomerCard';
import {PreviewTotals} from './PreviewTotals';
import {SkippedRowCard} from './SkippedRowCard';

const PARTS = ['customers', 'heldBack', 'leftOut'] as const;

interface PreviewListProps {
  preview: ShownPreview;
  notices: string[];
  /** Says which column became what. */
  columns: ReactNode;
}

/** Where each row of the list will end up. */
export function PreviewList({
  preview,
  notices,
  columns,
}: PreviewListProps): ReactNode {
  const {t} = useTranslation();
  const parts = PARTS.filter(part => preview[part].length > 0);
  const [shown, setShown] = useState(parts[0] ?? 'customers');

  return (
    <List<ListedCustomer | SkippedRow>
      data={preview[shown]}
      keyExtractor={({row}) => String(row)}
      renderItem={({item}) =>
        'balance' in item ? (
          <ListedCustomerCard customer={item} />
        ) : (
          <SkippedRowCard
            {...preview.describe(item)}
            needsFixing={shown === 'heldBack'}
          />
        )
      }
      header={
        <>
          {notices.map(notice => (
            <Banner key={notice} kind="warning" message={notice} />
          ))}
          {preview.customers.length > 0 && <PreviewTotals preview={preview} />}
          <ChipRow wrap>
            {parts.map(part => (
              <FilterChip
                key={part}
                role="radio"
                icon={part === 'heldBack' ? 'alert-outline' : undefined}
                label={t(`spreadsheet.review.${part}`, {
                  count: preview[part].length,
                })}
                selected={part === shown}
                onPress={() => setShown(part)}
              />
            ))}
          </ChipRow>
          {shown === parts[0] && columns}
          {shown === 'heldBack' && (
            <Text variant="secondary">
              {t('spreadsheet.review.heldBackHint')}
            </Text>
          )}
        </>
      }
    />
  );
}
