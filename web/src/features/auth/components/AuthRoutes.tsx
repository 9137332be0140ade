import type {Account} from '@ustapad/core/contract/auth';
import {waitingAccountOf} from '@ustapad/core/data/session/SessionStore';
import {useSignedOutNotice} from '@ustapad/core/hooks/account/useSignedOutNotice';
import {useSession} from '@ustapad/core/hooks/useSession';
import {Suspense, useState, type ChangeEvent, type ReactNode} from 'react';
import {Navigate, Route, Routes, useLocation} from 'react-router';

import {lazyPart} from '@/navigation/lazyPart';
import {Notice} from '@components/ui/Notice';
import {SignInPage} from '../pages/SignInPage';
import {AuthLayout} from './AuthLayout';

const WaitingBookOptions = lazyPart(
  async () => (await import('./WaitingBookOptions')).WaitingBookOptions,
);
const RegisterPage = lazyPart(
  async () => (await import('../pages/RegisterPage')).RegisterPage,
);
const ResetPasswordPage = lazyPart(
  async () => (await import('../pages/ResetPasswordPage')).ResetPasswordPage,
);

export interface SignInState {
  /** The page to open after signing in. */
  wanted: string;
}

export function AuthRoutes({endedFor}: {endedFor: Account | null}): ReactNode {
  const waiting = waitingAccountOf(useSession());
  const notice = useSignedOutNotice();
  const {pathname, search} = useLocation();
  const state: SignInState = {wanted: pathname + search};
  // An address typed on one page is there on the next.
  const [email, setEmail] = useState(endedFor?.email ?? '');

  function noteEmail({target}: ChangeEvent): void {
    if (target instanceof HTMLInputElement && target.name === 'email')
      setEmail(target.value);
  }

  return (
    <AuthLayout>
      <div onChange={noteEmail} className="space-y-5">
        <Notice kind="info">{notice}</Notice>
        <Suspense>
          {waiting && <WaitingBookOptions account={waiting} />}
        </Suspense>
        <Routes>
          <Route path="sign-in" element={<SignInPage email={email} />} />
          <Route
            path="register"
            element={
              <Suspense>
                <RegisterPage email={email} />
              </Suspense>
            }
          />
          <Route
            path="reset-password"
            element={
              <Suspense>
                <ResetPasswordPage email={email} />
              </Suspense>
            }
          />
          <Route
            path="*"
            element={<Navigate replace to="/sign-in" state={state} />}
          />
        </Routes>
      </div>
    </AuthLayout>
  );
}
