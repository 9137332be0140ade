import type {ReactNode} from 'react';

import {Banner} from '@components/ui';

export function Warnings({warnings}: {warnings: string[]}): ReactNode {
  if (warnings.length === 0) return null;
  return <Banner kind="warning" message={warnings.join('\n')} />;
}
