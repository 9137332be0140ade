import type {SheetReview} from '@ustapad/core/features/spreadsheet/hooks/useSheetReview';
import type {ImportFlow} from '@ustapad/core/features/spreadsheet/hooks/useSpreadsheetImport';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  ProgressBar,
  Screen,
  SegmentedTabs,
  Text,
} from '@components/ui';
import {ColumnGuesses} from './ColumnGuesses';
import {ColumnList} from './ColumnList';
import {PreviewList} from './PreviewList';

const TABS = ['columns', 'preview'] as const;

interface ImportReviewProps {
  flow: ImportFlow;
  review: SheetReview;
}

export function ImportReview({flow, review}: ImportReviewProps): ReactNode {
  const {t} = useTranslation();
  const {preview, notices, obstacle, decimalMark, dateOrder, progress} = review;
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    preview ? 'preview' : 'columns',
  );

  return (
    <Screen
      title={t('spreadsheet.title')}
      scroll={false}
      actions={
        <Button
          variant="text"
          label={t('data.import.changeList')}
          onPress={flow.reset}
        />
      }
      footer={
        progress ? (
          <>
            <Text variant="secondary">{progress.label}</Text>
            <ProgressBar
              fraction={progress.ratio ?? 0}
              label={progress.label}
            />
          </>
        ) : tab === 'columns' ? (
          <Button
            label={t('data.import.seePreview')}
            disabled={!preview}
            onPress={() => setTab('preview')}
          />
        ) : (
          preview && (
            <StartButton flow={flow} count={preview.customers.length} />
          )
        )
      }>
      <View className="px-page pb-2 pt-1">
        <SegmentedTabs
          options={TABS.map(value => ({
            value,
            label: t(`spreadsheet.review.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'columns' && <ColumnList review={review} />}
      {tab === 'preview' && preview && (
        <PreviewList
          preview={preview}
          notices={notices}
          columns={
            <ColumnGuesses
              columns={review.columns}
              onPress={() => setTab('columns')}
            />
          }
        />
      )}
      {tab === 'preview' && !preview && !progress && (
        <EmptyState
          icon="help-circle-outline"
          title={t('data.import.questionFirst')}
          message={obstacle ?? dateOrder?.label ?? decimalMark?.label}
          action={{
            label: t('data.import.answer'),
            onPress: () => setTab('columns'),
          }}
        />
      )}
    </Screen>
  );
}

function StartButton({
  flow,
  count,
}: {
  flow: ImportFlow;
  count: number;
}): ReactNode {
  const {t} = useTranslation();
  if (count === 0)
    return <Banner message={t('spreadsheet.review.nothingNew')} />;
  return (
    <>
      {flow.failure ? <Banner kind="error" message={flow.failure} /> : null}
      <Button
        label={t('spreadsheet.review.start', {count})}
        onPress={flow.start}
      />
    </>
  );
}
