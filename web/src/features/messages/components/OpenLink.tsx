import {noteMessageOpened} from '@ustapad/core/data/actions/messages/noteMessageOpened';
import type {Destination} from '@ustapad/core/domain/messages/destinations';
import {browserLink} from '@ustapad/core/domain/messages/messageLinks';
import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {Draft} from '@ustapad/core/hooks/messages/useDraft';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {ExternalLink} from 'lucide-react';
import type {MouseEvent, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Button, buttonClass} from '@components/ui/Button';
import {isRepeatClick} from './isRepeatClick';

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
  const {channel} = destination;
  const label = t(
    draft.warnings.length > 0
      ? 'messages.openAnyway'
      : `messages.open.${channel}`,
  );

  function noteOpened(event: MouseEvent): void {
    if (isRepeatClick(event)) event.preventDefault();
    else
      run(() =>
        noteMessageOpened(db, customerId, template, channel).finally(onOpened),
      );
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
      href={browserLink(destination, draft)}
      target="_blank"
      rel="noreferrer"
      onClick={noteOpened}
      className={buttonClass('primary')}>
      <ExternalLink size={16} />
      {label}
    </a>
  );
}
