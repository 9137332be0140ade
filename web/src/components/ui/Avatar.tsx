import {useLanguage} from '@ustapad/core/hooks/useSession';
import {initialsFor} from '@ustapad/core/i18n/initials';
import {avatarColor} from '@ustapad/core/theme/avatarColor';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';

export function Avatar({
  name,
  isLarge,
}: {
  name: string;
  isLarge?: boolean;
}): ReactNode {
  return (
    <span
      aria-hidden
      className={clsx(
        'grid shrink-0 place-items-center rounded-full font-semibold text-white',
        isLarge ? 'size-14 text-section' : 'size-9 text-caption',
      )}
      style={{backgroundColor: avatarColor(name)}}>
      {initialsFor(name, useLanguage())}
    </span>
  );
}
