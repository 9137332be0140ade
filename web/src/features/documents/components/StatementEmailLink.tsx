import {statementCover} from '@ustapad/core/documents/messages/statementCover';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {mailtoLink} from '@ustapad/core/domain/messages/messageLinks';
import type {Period} from '@ustapad/core/domain/values/periods';
import {useBook} from '@ustapad/core/hooks/useBook';
import {Mail} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {buttonClass} from '@components/ui/Button';

interface StatementEmailLinkProps {
  ledger: Ledger;
  period: Period | null;
}

/** A link cannot attach a file, so the user is told to. */
export function StatementEmailLink({
  ledger,
  period,
}: StatementEmailLinkProps): ReactNode {
  const {t} = useTranslation();
  const settings = useBook(book => book.settings);
  const cover = statementCover(ledger, period, settings);
  return (
    <>
      <p className="mr-auto text-muted">{t('messages.statement.attach')}</p>
      <a
        href={mailtoLink(cover.to ?? '', cover)}
        target="_blank"
        rel="noreferrer"
        className={buttonClass()}>
        <Mail size={16} />
        {t('messages.statement.write')}
      </a>
    </>
  );
}
