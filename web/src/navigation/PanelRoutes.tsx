import {useEffect, type ReactNode} from 'react';
import {Navigate, Route, Routes, useLocation} from 'react-router';

import {PanelLayout} from '@/layout/PanelLayout';
import type {SignInState} from '@features/auth/components/AuthRoutes';
import {CustomerPage} from '@features/customers/pages/CustomerPage';
import {CustomersPage} from '@features/customers/pages/CustomersPage';
import {InstallmentsTab} from '@features/installments/components/InstallmentsTab';
import {JobsTab} from '@features/jobs/components/JobsTab';
import {JobsPage} from '@features/jobs/pages/JobsPage';
import {PaymentsTab} from '@features/payments/components/PaymentsTab';
import {PaymentsPage} from '@features/payments/pages/PaymentsPage';
import {DialogHost} from './DialogHost';
import {lazyPart} from './lazyPart';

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
const SettingsRoutes = lazyPart(
  async () => (await import('./SettingsRoutes')).SettingsRoutes,
);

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
        <Route element={<PanelLayout />}>
          <Route path="customers" element={<CustomersPage />} />
          <Route
            path="customers/:id"
            element={<CustomerPage tabs={CUSTOMER_TABS} />}
          />
          <Route path="jobs" element={<JobsPage />} />
          <Route path="payments" element={<PaymentsPage />} />
          <Route path="upcoming" element={<UpcomingPage />} />
          <Route path="activity" element={<ActivityPage />} />
          <Route path="reports" element={<ReportsPage />} />
          <Route path="settings/*" element={<SettingsRoutes />} />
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
