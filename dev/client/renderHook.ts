import {ClientProvider} from '@ustapad/core/hooks/ClientProvider';
import {act, createElement} from 'react';
import {create} from 'react-test-renderer';
import {onTestFinished, vi} from 'vitest';

import type {TestPhone} from './TestPhone';

/** Runs one of core's hooks on this phone until the test ends. */
export async function renderHook<T>(
  phone: TestPhone,
  useHook: () => T,
): Promise<{current: T}> {
  vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
  vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
  const result = {} as {current: T};
  function Screen(): null {
    result.current = useHook();
    return null;
  }
  const children = createElement(Screen);
  const app = await act(async () =>
    create(createElement(ClientProvider, {client: phone.client, children})),
  );
  onTestFinished(() => act(async () => app.unmount()));
  return result;
}
