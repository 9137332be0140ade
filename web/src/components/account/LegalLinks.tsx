import {LEGAL_PAGES, legalPath} from '@ustapad/core/contract/operator';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

/** They open in a new tab, so that a half-filled form is kept. */
export function LegalLinks(): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <div className="flex flex-wrap gap-x-6">
      {LEGAL_PAGES.map(page => (
        <a
          key={page}
          href={legalPath(page, language)}
          target="_blank"
          rel="noreferrer"
          className="inline-flex min-h-touch items-center text-muted underline hover:text-ink">
          {t(`help.legal.${page}`)}
        </a>
      ))}
    </div>
  );
}
