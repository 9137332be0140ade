import type {HelpTopic, Piece} from '@ustapad/core/features/help/helpTopics';
import {useState, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon, Text} from '@components/ui';

export function HelpTopicRow({topic}: {topic: HelpTopic}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-control flex-row items-center gap-gap px-card py-2 active:bg-brand-tint">
        <Text weight="semibold" className="flex-1">
          {topic.title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />
      </Pressable>
      {isOpen && (
        <View className="gap-gap px-card pb-4">
          {topic.paragraphs.map((pieces, index) => (
            <Paragraph key={index} pieces={pieces} />
          ))}
        </View>
      )}
    </>
  );
}

function Paragraph({pieces}: {pieces: Piece[]}): ReactNode {
  return (
    <Text tone="muted">
      {pieces.map(({text, isLabel}, index) =>
        isLabel ? (
          <Text key={index} weight="semibold">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
