import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {
  useLabelColor,
  useLabelCounts,
  useLabels,
} from '@ustapad/core/hooks/customers/useLabels';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  EmptyState,
  Icon,
  IconBadge,
  List,
  ListRow,
  Text,
} from '@components/ui';

const ICONS = {
  groups: 'account-multiple-outline',
  tags: 'tag-outline',
} as const;

interface LabelListProps {
  collection: LabelCollection;
  onOpen: (labelId: Id) => void;
}

export function LabelList({collection, onOpen}: LabelListProps): ReactNode {
  const {t} = useTranslation();
  const labels = useLabels(collection);
  const colorOf = useLabelColor();
  const counts = useLabelCounts();
  const about = t(`labels.${collection}.about`);

  if (labels.length === 0)
    return (
      <EmptyState
        icon={ICONS[collection]}
        title={t(`labels.${collection}.empty`)}
        message={about}
      />
    );
  return (
    <List
      data={labels}
      keyExtractor={label => label.id}
      resetKey={collection}
      header={<Text variant="secondary">{about}</Text>}
      renderItem={({item: label}) => (
        <Card flush>
          <ListRow
            leading={<LabelBadge color={colorOf(label.id)} />}
            title={label.name}
            subtitle={t('customers.count', {count: counts.get(label.id) ?? 0})}
            onPress={() => onOpen(label.id)}
          />
        </Card>
      )}
    />
  );
}

function LabelBadge({color}: {color?: string}): ReactNode {
  if (!color) return <IconBadge icon={ICONS.tags} />;
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-control"
      style={{backgroundColor: color}}>
      <Icon name={ICONS.groups} size={20} tone="white" />
    </View>
  );
}
