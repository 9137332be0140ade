import type {ReactNode} from 'react';

import type {Tone} from '@theme/tones';
import {FigureRow} from './FigureRow';
import {Text} from './Text';

export const ROW_CLASSES =
  'min-h-control flex-row items-center gap-gap px-card py-2.5';

interface RowTextProps {
  title: string;
  subtitle?: string | null;
  tone?: Tone;
  figure?: ReactNode;
}

/** The middle of a `ListRow` or a `ChoiceRow`. */
export function RowText({
  title,
  subtitle,
  tone,
  figure,
}: RowTextProps): ReactNode {
  return (
    <FigureRow figure={figure}>
      <Text tone={tone} weight="medium" numberOfLines={3}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" numberOfLines={3}>
          {subtitle}
        </Text>
      ) : null}
    </FigureRow>
  );
}
