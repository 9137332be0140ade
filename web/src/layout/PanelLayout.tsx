import {useSyncState} from '@ustapad/core/hooks/sync/useSyncState';
import {Suspense, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Outlet, useLocation} from 'react-router';

import {Button} from '@components/ui/Button';
import {Loading} from '@components/ui/EmptyState';
import {ErrorBoundary} from '@components/ui/ErrorBoundary';
import {FirstDownload} from '@features/sync/components/FirstDownload';
import {SideBar, type SideBarProps} from './SideBar';
import {ToastOutlet} from './ToastOutlet';
import {usePageStart} from '@/hooks/usePageStart';

export function PanelLayout({sections}: SideBarProps): ReactNode {
  const {t} = useTranslation();
  const mainRef = usePageStart();
  const [, section] = useLocation().pathname.split('/');
  const isDownloading = useSyncState(state => state.firstDownload !== null);

  return (
    <div className="lg:pl-56 print:!pl-0">
      <Button
        onClick={() => mainRef.current?.focus()}
        className="fixed -top-20 left-2 z-30 focus:top-2 print:hidden">
        {t('web.skipToContent')}
      </Button>
      <SideBar sections={sections} />
      <main
        ref={mainRef}
        tabIndex={-1}
        className="mx-auto max-w-[1400px] px-card pb-24 pt-page lg:px-6 xl:px-8 xl:pt-6 print:!p-0">
        <ErrorBoundary key={section}>
          <Suspense fallback={<Loading />}>
            {isDownloading ? <FirstDownload /> : <Outlet />}
          </Suspense>
        </ErrorBoundary>
        <ToastOutlet />
      </main>
    </div>
  );
}
