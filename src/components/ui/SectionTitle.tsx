import type {ReactNode} from 'react';

import {Text} from './Text';

export function SectionTitle({children}: {children: string}): ReactNode {
  return (
    <Text role="heading" variant="secondary" weight="semibold" className="pt-2">
      {children}
    </Text>
  );
}
