import type {ReactNode} from 'react';

import {Banner} from '@components/ui';

export function Warnings({warnings}: {warnings: string[]}): ReactNode {
  if (warnings.length === 0) return null;
  const bullet = warnings.length > 1 ? '• ' : '';
  const lines = warnings.map(warning => bullet + warning);
  return <Banner kind="warning" message={lines.join('\n')} />;
}
