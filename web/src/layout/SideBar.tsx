import type {ParseKeys} from 'i18next';
import type {LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link, NavLink} from 'react-router';

import {Logo} from '@components/ui/Logo';
import {showIfCurrent} from '@components/ui/TabLink';
import {AccountLine} from '@features/account/components/AccountLine';
import {SyncIndicator} from '@features/sync/components/SyncIndicator';
import {QuickEntry} from './QuickEntry';

export interface SideBarProps {
  sections: readonly {path: string; label: ParseKeys; Icon: LucideIcon}[];
}

/** On a narrow screen it lies across the top. */
export function SideBar({sections}: SideBarProps): ReactNode {
  const {t} = useTranslation();
  return (
    <header className="flex flex-wrap items-center justify-between border-b bg-card lg:fixed lg:inset-y-0 lg:left-0 lg:w-56 lg:flex-col lg:flex-nowrap lg:items-stretch lg:justify-start lg:overflow-y-auto lg:border-b-0 lg:border-r lg:p-3 print:hidden">
      <Link
        to="/customers"
        className="m-1 flex rounded-control p-2.5 lg:mx-0 lg:mb-4 lg:mt-2">
        <Logo />
      </Link>
      <nav
        aria-label={t('web.sections')}
        className="flex w-full shrink-0 gap-0.5 max-lg:order-last max-lg:overflow-x-auto max-lg:px-2 max-lg:pb-2 lg:flex-col">
        {sections.map(({path, label, Icon}) => (
          <NavLink
            key={path}
            to={`/${path}`}
            ref={showIfCurrent}
            className="flex min-h-touch shrink-0 items-center gap-2 rounded-control px-3 font-medium text-muted hover:bg-shade hover:text-ink focus-visible:-outline-offset-2 aria-[current=page]:bg-brand-tint aria-[current=page]:font-semibold aria-[current=page]:text-brand lg:min-h-10 lg:gap-3">
            <Icon size={18} />
            {t(label)}
          </NavLink>
        ))}
      </nav>
      <QuickEntry />
      <div className="max-lg:mr-2 lg:mt-auto lg:pt-3">
        <SyncIndicator />
        <AccountLine />
      </div>
    </header>
  );
}
