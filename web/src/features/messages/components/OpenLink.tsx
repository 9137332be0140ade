import {noteMessageOpened} from '@ustapad/core/data/actions/messages/noteMessageOpened';
import type {Destination} from '@ustapad/core/domain/messages/destinations';
import {browserLink} from '@ustapad/core/domain/messages/messageLinks';
import {placeLink} from '@ustapad/core/domain/messages/placeLink';
import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {Draft} from '@ustapad/core/hooks/messages/useDraft';
import {useLinkedText} from '@ustapad/core/hooks/statementLinks/useLinkedText';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {ExternalLink} from 'lucide-react';
import {useState, type MouseEvent, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {Button, buttonClass} from '@components/ui/Button';
import {isRepeatClick} from '@components/ui/isRepeatClick';

interface OpenLinkProps {
  customerId: Id;
  template: MessageTemplate;
  destination: Destination;
  draft: Draft;
  onOpened(): void;
}

/** Hands the message to WhatsApp, or to the SMS or mail program. */
export function OpenLink({
  customerId,
  template,
  destination,
  draft,
  onOpened,
}: OpenLinkProps): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const run = useAction();
  const withLink = useLinkedText();
  const [isLinking, setIsLinking] = useState(false);
  const marker = t('statementLink.pending');
  const {channel} = destination;
  const label = t(
    draft.warnings.length > 0
      ? 'messages.openAnyway'
      : `messages.open.${channel}`,
  );

  function noteOpened(): Promise<void> {
    return noteMessageOpened(db, customerId, template, channel).finally(
      onOpened,
    );
  }

  async function openWithStatementLink(): Promise<void> {
    setIsLinking(true);
    const {text, lacksLink} = await withLink(customerId, draft.text);
    setIsLinking(false);
    const tab = window.open(browserLink(destination, {...draft, text}));
    if (!tab)
      return showToast({message: t('statementLink.tabBlocked'), isError: true});
    tab.opener = null;
    await noteOpened();
    if (lacksLink) showToast({message: t('statementLink.leftOut')});
  }

  function open(event: MouseEvent): void {
    if (isRepeatClick(event) || isLinking) return event.preventDefault();
    if (!draft.text.includes(marker)) return run(noteOpened);
    event.preventDefault();
    run(openWithStatementLink);
  }

  if (draft.text.trim() === '')
    return (
      <Button disabled variant="primary" icon={ExternalLink}>
        {label}
      </Button>
    );
  return (
    <a
      data-first
      href={browserLink(destination, {
        ...draft,
        text: placeLink(draft.text, marker, null),
      })}
      target="_blank"
      rel="noreferrer"
      aria-busy={isLinking}
      onClick={open}
      className={buttonClass('primary')}>
      <ExternalLink size={16} />
      {label}
    </a>
  );
}
