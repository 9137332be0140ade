import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FirstDownloadGate} from '@components/sync';
import {Button, Screen, SegmentedTabs} from '@components/ui';
import {LabelList} from '../components/LabelList';
import {LabelSheet} from '../components/LabelSheet';

const COLLECTIONS = ['groups', 'tags'] as const;

export function LabelsScreen(): ReactNode {
  const {t} = useTranslation();
  const [collection, setCollection] = useState<LabelCollection>('groups');
  const [editing, setEditing] = useState<{labelId?: Id} | null>(null);

  return (
    <Screen
      title={t('labels.title')}
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t(`labels.${collection}.add`)}
          onPress={() => setEditing({})}
        />
      }>
      <View className="px-page pb-2 pt-1">
        <SegmentedTabs
          options={COLLECTIONS.map(value => ({
            value,
            label: t(`labels.${value}.title`),
          }))}
          value={collection}
          onChange={setCollection}
        />
      </View>
      <FirstDownloadGate>
        <LabelList
          collection={collection}
          onOpen={labelId => setEditing({labelId})}
        />
      </FirstDownloadGate>
      {editing && (
        <LabelSheet
          collection={collection}
          labelId={editing.labelId}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
