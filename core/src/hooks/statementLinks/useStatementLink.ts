import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {LINK_LIFE_DAYS} from '../../contract/statementLinks';
import {shareStatementLink} from '../../data/actions/statementLinks/shareStatementLink';
import type {Id} from '../../domain/records/fields';
import {dayOf} from '../../domain/values/days';
import {useErrorText} from '../useErrorText';
import {useFormat} from '../useFormat';
import {useAccount} from '../useSession';

interface StatementLink {
  /** Until when the link works, that there is none, or why the server could not say. */
  status: string;
  isOpen: boolean;
  /** Set while the server could not be asked. */
  retry?: () => void;
  /** Makes the link, or extends it, and gives its address. */
  share(): Promise<string>;
  stop(): Promise<void>;
}

/** Links live on the server alone, so all of this needs a connection. */
export function useStatementLink(customerId: Id): StatementLink {
  const {t} = useTranslation();
  const account = useAccount();
  const format = useFormat();
  const errorText = useErrorText();
  const {data, error, refetch} = useQuery({
    queryKey: ['statementLink', customerId],
    queryFn: () => account.api.statementLinkStatus(customerId),
  });
  const refresh = (): void => void refetch();

  function describe(): string {
    if (error) return errorText(error);
    if (!data) return t('common.loading');
    return data.expiresAt
      ? t('statementLink.openUntil', {date: format.day(dayOf(data.expiresAt))})
      : t('statementLink.none', {days: LINK_LIFE_DAYS});
  }

  return {
    status: describe(),
    isOpen: Boolean(data?.expiresAt),
    retry: error ? refresh : undefined,
    share: () => shareStatementLink(account, customerId).finally(refresh),
    stop: () => account.api.stopStatementLink(customerId).finally(refresh),
  };
}
