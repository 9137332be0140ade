import {clsx} from 'clsx';
import type {ReactNode} from 'react';

import {TINTED_TONES, type Tone} from '@theme/tones';

export function Pill({
  tone,
  children,
}: {
  tone: Tone;
  children: ReactNode;
}): ReactNode {
  return (
    <span
      className={clsx(
        'inline-flex items-center gap-1.5 whitespace-nowrap rounded-full px-2.5 py-0.5 text-caption font-semibold',
        TINTED_TONES[tone],
      )}>
      <span className="size-1.5 rounded-full bg-current" />
      {children}
    </span>
  );
}

export function ColorDot({color}: {color: string}): ReactNode {
  return (
    <span
      className="inline-block size-2 shrink-0 rounded-full"
      style={{backgroundColor: color}}
    />
  );
}
