import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {FittedFigure} from './FittedFigure';
import {Icon} from './Icon';
import {Text} from './Text';

const FIGURE_TONES = {
  plain: 'white',
  owed: 'owedOnDark',
  paid: 'paidOnDark',
  overdue: 'overdueOnDark',
} as const;

interface Figure {
  label: string;
  /** Already formatted: an amount, a rate or a count. */
  value: string;
  tone?: keyof typeof FIGURE_TONES;
}

export interface Tile extends Figure {
  onPress?: () => void;
  selected?: boolean;
}

interface SummaryCardProps {
  /** Without it the card is compact: tiles only. */
  headline?: Figure;
  /** Two fit side by side. One that needs more room takes a row of its own. */
  tiles?: readonly Tile[];
  /** Goes under the headline. Its text takes the `…OnDark` tones. */
  children?: ReactNode;
}

export function SummaryCard({
  headline,
  tiles = [],
  children,
}: SummaryCardProps): ReactNode {
  return (
    <View
      className={`gap-2 bg-summary ${headline ? 'rounded-sheet p-card' : 'rounded-card p-1'}`}>
      {headline && (
        <View accessible aria-label={`${headline.label}: ${headline.value}`}>
          <Text variant="secondary" tone="mutedOnDark">
            {headline.label}
          </Text>
          <FittedFigure
            variant="balance"
            tone={FIGURE_TONES[headline.tone ?? 'plain']}>
            {headline.value}
          </FittedFigure>
        </View>
      )}
      {children}
      {tiles.length > 0 && (
        <View className={`flex-row flex-wrap ${headline ? 'gap-2' : 'gap-1'}`}>
          {tiles.map((tile, position) => (
            <SummaryTile key={position} {...tile} isCompact={!headline} />
          ))}
        </View>
      )}
    </View>
  );
}

interface SummaryTileProps extends Tile {
  isCompact: boolean;
}

function SummaryTile({
  label,
  value,
  tone = 'plain',
  onPress,
  selected,
  isCompact,
}: SummaryTileProps): ReactNode {
  const shape = isCompact ? 'rounded-control py-1' : 'rounded-card py-2.5';
  const box = `min-w-[45%] max-w-full grow justify-between border bg-summary-tile px-3 ${shape} ${selected ? 'border-summary-caption' : 'border-transparent'}`;
  const spoken = `${label}: ${value}`;
  const content = (
    <>
      <View className="mb-0.5 flex-row items-center justify-between">
        <Text variant="caption" tone="mutedOnDark" className="shrink">
          {label}
        </Text>
        {onPress && (
          <Icon
            name={selected ? 'check' : 'chevron-right'}
            size={16}
            tone="mutedOnDark"
          />
        )}
      </View>
      <Text
        variant="section"
        weight="bold"
        tone={FIGURE_TONES[tone]}
        maxFontSizeMultiplier={1.3}
        style={{fontVariant: ['tabular-nums']}}>
        {value}
      </Text>
    </>
  );

  if (!onPress)
    return (
      <View accessible aria-label={spoken} className={box}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      aria-selected={selected}
      onPress={() => onPress()}
      className={`${box} active:opacity-70`}>
      {content}
    </Pressable>
  );
}
