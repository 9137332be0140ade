import type {ReactNode} from 'react';

import {Text} from '@components/ui';

/** A row's small print: the parts that apply, with dots between them. */
export function Details({
  parts,
}: {
  parts: readonly (string | false | null)[];
}): ReactNode {
  const text = parts.filter(Boolean).join(' · ');
  if (text === '') return null;
  return (
    <Text variant="caption" numberOfLines={3} className="shrink">
      {text}
    </Text>
  );
}
