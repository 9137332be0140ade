import {PLACEHOLDERS} from '@ustapad/core/domain/messages/placeholders';
import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Icon, Text} from '@components/ui';

const AROUND_PLACEHOLDERS = /(\{\w+\})/;

interface TemplateCardProps {
  template: MessageTemplate;
  onPress: () => void;
}

export function TemplateCard({
  template,
  onPress,
}: TemplateCardProps): ReactNode {
  return (
    <Card
      label={template.name}
      onPress={onPress}
      className="flex-row items-center gap-2">
      <View className="flex-1 gap-1">
        <Text weight="semibold" numberOfLines={2}>
          {template.name}
        </Text>
        <Text variant="secondary" numberOfLines={4}>
          {template.body.split(AROUND_PLACEHOLDERS).map((part, position) => (
            <BodyPart key={position} part={part} />
          ))}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} />
    </Card>
  );
}

function BodyPart({part}: {part: string}): ReactNode {
  const {t} = useTranslation();
  const placeholder = PLACEHOLDERS.find(name => part === `{${name}}`);
  if (!placeholder) return part;
  return (
    <Text variant="secondary" tone="brand" weight="medium">
      [{t(`messages.placeholders.${placeholder}`)}]
    </Text>
  );
}
