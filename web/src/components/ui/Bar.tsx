import {clsx} from 'clsx';
import type {ReactNode} from 'react';

import {TEXT_TONES, type Tone} from '@theme/tones';

/** Draws a share, from 0 to 1, that the text beside it states. */
export function Bar({share, tone}: {share: number; tone: Tone}): ReactNode {
  return (
    <span className="block h-1.5 overflow-hidden rounded-full bg-shade">
      <span
        className={clsx(
          'block h-full rounded-full bg-current',
          TEXT_TONES[tone],
        )}
        style={{width: `${share * 100}%`}}
      />
    </span>
  );
}
