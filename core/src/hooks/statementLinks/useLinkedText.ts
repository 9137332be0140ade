import {useTranslation} from 'react-i18next';

import {shareStatementLink} from '../../data/actions/statementLinks/shareStatementLink';
import {whileUserWaits} from '../../data/whileUserWaits';
import {placeLink} from '../../domain/messages/placeLink';
import type {Id} from '../../domain/records/fields';
import {useAccount} from '../useSession';

interface LinkedText {
  text: string;
  /** The message asked for a link, and the server was out of reach. */
  lacksLink: boolean;
}

/** A draft only marks the link's place, so that none exists until the message is sent. Call this to send it. */
export function useLinkedText(): (
  customerId: Id,
  draft: string,
) => Promise<LinkedText> {
  const {t} = useTranslation();
  const account = useAccount();

  async function addressFor(customerId: Id): Promise<string | null> {
    const waiting = new AbortController();
    const address = await whileUserWaits(
      shareStatementLink(account, customerId, waiting.signal),
    );
    // A slow call must not go on to make a link that nobody was sent.
    waiting.abort();
    return address;
  }

  return async (customerId, draft) => {
    const marker = t('statementLink.pending');
    if (!draft.includes(marker)) return {text: draft, lacksLink: false};
    const address = await addressFor(customerId);
    return {text: placeLink(draft, marker, address), lacksLink: !address};
  };
}
