import type {
  Selection,
  SheetReview,
} from '@ustapad/core/features/spreadsheet/hooks/useSheetReview';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Banner,
  ChoiceRow,
  List,
  ListSection,
  OptionRow,
  SectionTitle,
  Text,
  type IconName,
} from '@components/ui';
import {ColumnCard} from './ColumnCard';

/** How the list was read, with every guess open to correction. */
export function ColumnList({review}: {review: SheetReview}): ReactNode {
  const {t} = useTranslation();
  const {obstacle, decimalMark, dateOrder, sheet, headerRow, columns} = review;
  return (
    <List
      data={columns}
      keyExtractor={column => column.label}
      renderItem={({item}) => <ColumnCard column={item} />}
      header={
        <>
          {obstacle ? <Banner kind="warning" message={obstacle} /> : null}
          {decimalMark && <Question question={decimalMark} />}
          {dateOrder && <Question question={dateOrder} />}
          <ListSection>
            {sheet && (
              <SelectionRow icon="file-table-outline" selection={sheet} />
            )}
            <SelectionRow icon="table-row" selection={headerRow} />
          </ListSection>
          <SectionTitle>{t('spreadsheet.review.columnsHint')}</SectionTitle>
        </>
      }
    />
  );
}

function Question<Answer extends string>({
  question,
}: {
  question: Selection<Answer | null, Answer>;
}): ReactNode {
  return (
    <ListSection>
      <Text
        variant="secondary"
        tone="ink"
        className="bg-owed-tint px-card py-gap">
        {question.label}
      </Text>
      {question.choices.map(({value, label}) => (
        <ChoiceRow
          key={value}
          role="radio"
          title={label}
          checked={value === question.value}
          onPress={() => question.choose(value)}
        />
      ))}
    </ListSection>
  );
}

function SelectionRow<Value extends number | null>({
  icon,
  selection,
}: {
  icon: IconName;
  selection: Selection<Value>;
}): ReactNode {
  const {label, choices, value, choose} = selection;
  return (
    <OptionRow
      icon={icon}
      title={label}
      options={choices}
      value={value}
      onChange={choose}
    />
  );
}
