import {Keyboard, Printer, RefreshCw} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {LegalLinks} from '@components/account/LegalLinks';
import {LanguageChoice} from '@components/form/LanguageChoice';
import {Logo} from '@components/ui/Logo';

const POINTS = [
  {key: 'sameBook', Icon: RefreshCw, color: 'text-summary-paid'},
  {key: 'keyboard', Icon: Keyboard, color: 'text-summary-owed'},
  {key: 'chase', Icon: Printer, color: 'text-summary-overdue'},
] as const;

export function AuthLayout({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  return (
    <div className="grid min-h-dvh grid-cols-1 lg:grid-cols-2">
      <div className="flex flex-col p-page lg:px-8 lg:py-6">
        <header className="flex items-center justify-between">
          <Logo />
          <LanguageChoice />
        </header>
        <main className="m-auto w-full max-w-sm py-10">{children}</main>
        <footer>
          <LegalLinks />
        </footer>
      </div>
      <aside className="m-3 ml-0 flex flex-col justify-center rounded-sheet bg-summary px-12 text-summary-ink max-lg:hidden xl:px-24">
        <p className="max-w-md text-balance font-bold leading-tight tracking-tight">
          {t('auth.promise')}
        </p>
        <ul className="mt-10 max-w-md space-y-2">
          {POINTS.map(({key, Icon, color}) => (
            <li
              key={key}
              className="flex items-center gap-4 rounded-card bg-summary-tile px-5 py-4">
              <Icon size={22} className={color} />
              <div>
                <p className="text-body font-semibold">
                  {t(`web.welcome.${key}.title`)}
                </p>
                <p className="text-summary-caption">
                  {t(`web.welcome.${key}.text`)}
                </p>
              </div>
            </li>
          ))}
        </ul>
      </aside>
    </div>
  );
}
