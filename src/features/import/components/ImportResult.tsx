import type {ImportFlow} from '@ustapad/core/features/spreadsheet/hooks/useSpreadsheetImport';
import type {ResultText} from '@ustapad/core/features/spreadsheet/wording';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, EmptyState, Screen} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {LastImportBanner} from './LastImportBanner';

interface ImportResultProps {
  flow: ImportFlow;
  result: ResultText;
  onStartOver: () => void;
}

export function ImportResult({
  flow,
  result,
  onStartOver,
}: ImportResultProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('spreadsheet.title')}>
      {flow.failure ? <Banner kind="error" message={flow.failure} /> : null}
      <EmptyState
        icon="check-circle-outline"
        tone="paid"
        title={result.title}
        message={result.lines.join('\n\n')}
        action={{
          label: t('spreadsheet.result.viewCustomers'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Customers'}),
        }}
        secondaryAction={{
          label: t('spreadsheet.review.startOver'),
          onPress: onStartOver,
        }}
      />
      <LastImportBanner flow={flow} />
    </Screen>
  );
}
