import type {UseQueryResult} from '@tanstack/react-query';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import type {ReactNode} from 'react';

import {ErrorState, LoadingState, Screen} from '@components/ui';

interface ServerReplyProps<Reply> {
  title: string;
  query: UseQueryResult<Reply>;
  /** Draws the whole screen once the reply is here. */
  children: (reply: Reply) => ReactNode;
}

/** The account lives on the server, so its screens alone wait for the network. */
export function ServerReply<Reply>({
  title,
  query,
  children,
}: ServerReplyProps<Reply>): ReactNode {
  const errorText = useErrorText();
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      {query.isError ? (
        <ErrorState message={errorText(query.error)} onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
