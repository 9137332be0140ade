import type {UseQueryResult} from '@tanstack/react-query';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {Loading} from './EmptyState';
import {Notice} from './Notice';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's loading and error states, and then its data. */
export function Loaded<Data>({query, children}: LoadedProps<Data>): ReactNode {
  const {t} = useTranslation();
  const errorText = useErrorText();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Loading />;
  return (
    <Notice
      kind="error"
      actions={
        <Button isSmall onClick={() => void query.refetch()}>
          {t('common.retry')}
        </Button>
      }>
      {errorText(query.error)}
    </Notice>
  );
}
