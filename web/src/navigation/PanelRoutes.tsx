import {
  CalendarDays,
  ChartColumn,
  History,
  Settings,
  Users,
  Wallet,
  Wrench,
} from 'lucide-react';
import {useEffect, type ReactNode} from 'react';
import {Navigate, Route, Routes, useLocation} from 'react-router';

import {PanelLayout} from '@/layout/PanelLayout';
import type {SignInState} from '@features/auth/components/AuthRoutes';
import {CustomerPage} from '@features/customers/pages/CustomerPage';
import {CustomersPage} from '@features/customers/pages/CustomersPage';
import {JobsTab} from '@features/jobs/components/JobsTab';
import {DialogHost} from './DialogHost';
import {lazyPart} from './lazyPart';
import {OnceRead} from './OnceRead';

const JobsPage = lazyPart(
  async () => (await import('@features/jobs/pages/JobsPage')).JobsPage,
);
const PaymentsPage = lazyPart(
  async () =>
    (await import('@features/payments/pages/PaymentsPage')).PaymentsPage,
);
const PaymentsTab = lazyPart(
  async () =>
    (await import('@features/payments/components/PaymentsTab')).PaymentsTab,
);
const InstallmentsTab = lazyPart(
  async () =>
    (await import('@features/installments/components/InstallmentsTab'))
      .InstallmentsTab,
);
const UpcomingPage = lazyPart(
  async () =>
    (await import('@features/upcoming/pages/UpcomingPage')).UpcomingPage,
);
const ActivityPage = lazyPart(
  async () =>
    (await import('@features/activity/pages/ActivityPage')).ActivityPage,
);
const ReportsPage = lazyPart(
  async () => (await import('@features/reports/pages/ReportsPage')).ReportsPage,
);
const WhoPaidPage = lazyPart(
  async () =>
    (await import('@features/payments/pages/WhoPaidPage')).WhoPaidPage,
);
const SettingsRoutes = lazyPart(
  async () => (await import('./SettingsRoutes')).SettingsRoutes,
);

/** The one page that needs no entries, and so opens before the book is whole. */
const CUSTOMERS = {
  path: 'customers',
  label: 'common.tabs.customers',
  Icon: Users,
} as const;

/** Each gets a route and a link in the side bar. */
const SECTIONS = [
  {path: 'jobs', label: 'customers.tabs.jobs', Icon: Wrench, Page: JobsPage},
  {
    path: 'payments',
    label: 'customers.tabs.payments',
    Icon: Wallet,
    Page: PaymentsPage,
  },
  {
    path: 'upcoming',
    label: 'web.upcoming.title',
    Icon: CalendarDays,
    Page: UpcomingPage,
  },
  {
    path: 'activity',
    label: 'common.tabs.activity',
    Icon: History,
    Page: ActivityPage,
  },
  {
    path: 'reports',
    label: 'common.tabs.reports',
    Icon: ChartColumn,
    Page: ReportsPage,
  },
  {
    path: 'settings',
    label: 'common.tabs.settings',
    Icon: Settings,
    Page: SettingsRoutes,
  },
] as const;

const CUSTOMER_TABS = {
  jobs: JobsTab,
  payments: PaymentsTab,
  installments: InstallmentsTab,
};

export function PanelRoutes(): ReactNode {
  // Asks the browser to keep the book, and edits not yet sent, when it runs short of space.
  useEffect(() => void navigator.storage.persist(), []);

  return (
    <>
      <Routes>
        <Route element={<PanelLayout sections={[CUSTOMERS, ...SECTIONS]} />}>
          <Route path="customers/*" element={<CustomersPage />} />
          <Route element={<OnceRead />}>
            {SECTIONS.map(({path, Page}) => (
              <Route key={path} path={`${path}/*`} element={<Page />} />
            ))}
            <Route
              path="customers/:id"
              element={<CustomerPage tabs={CUSTOMER_TABS} />}
            />
            <Route path="payments/who-paid" element={<WhoPaidPage />} />
          </Route>
        </Route>
        <Route path="*" element={<ToWantedPage />} />
      </Routes>
      <DialogHost />
    </>
  );
}

function ToWantedPage(): ReactNode {
  const state = useLocation().state as SignInState | null;
  return <Navigate replace to={state?.wanted ?? '/customers'} />;
}
