import {mailtoLink} from '@ustapad/core/domain/messages/messageLinks';
import {
  helpTopics,
  type HelpTopic,
  type Piece,
} from '@ustapad/core/features/help/helpTopics';
import {useOperatorEmail} from '@ustapad/core/hooks/account/useOperatorEmail';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import {ChevronDown, Mail} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorLogButton} from '@components/diagnostics/ErrorLogButton';
import {buttonClass} from '@components/ui/Button';
import {SectionCard} from '@components/ui/SectionCard';

export function HelpPage(): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const email = useOperatorEmail();
  return (
    <>
      <div className="card divide-y overflow-hidden">
        {helpTopics(language).map(topic => (
          <Topic key={topic.name} topic={topic} />
        ))}
      </div>
      <SectionCard
        title={t('help.stuck')}
        about={email ?? undefined}
        action={
          <div className="flex flex-wrap gap-2">
            {email && (
              <a href={mailtoLink(email)} className={buttonClass()}>
                <Mail size={16} />
                {t('help.write')}
              </a>
            )}
            <ErrorLogButton />
          </div>
        }
      />
    </>
  );
}

function Topic({topic}: {topic: HelpTopic}): ReactNode {
  return (
    <details className="group">
      <summary className="flex min-h-touch cursor-pointer items-center justify-between gap-4 px-card py-3 font-semibold -outline-offset-2 hover:bg-brand-tint md:px-page">
        {topic.title}
        <ChevronDown
          size={16}
          className="shrink-0 text-muted group-open:rotate-180"
        />
      </summary>
      <div className="max-w-2xl space-y-2 px-card pb-4 pt-1 text-muted md:px-page">
        {topic.paragraphs.map((pieces, index) => (
          <Paragraph key={index} pieces={pieces} />
        ))}
      </div>
    </details>
  );
}

function Paragraph({pieces}: {pieces: Piece[]}): ReactNode {
  return (
    <p>
      {pieces.map(({text, isLabel}, index) =>
        isLabel ? (
          <b key={index} className="font-semibold text-ink">
            {text}
          </b>
        ) : (
          text
        ),
      )}
    </p>
  );
}
