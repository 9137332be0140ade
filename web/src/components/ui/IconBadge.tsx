import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';

import {TINTED_TONES, type Tone} from '@theme/tones';

export interface IconBadgeProps {
  icon: LucideIcon;
  tone: Tone;
}

export function IconBadge({icon: Icon, tone}: IconBadgeProps): ReactNode {
  return (
    <span
      className={clsx(
        'grid size-9 shrink-0 place-items-center rounded-control',
        TINTED_TONES[tone],
      )}>
      <Icon size={17} />
    </span>
  );
}
