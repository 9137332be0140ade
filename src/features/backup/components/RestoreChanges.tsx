import {
  willChange,
  type PreviewRow,
} from '@ustapad/core/features/backup/restore/describeRestore';
import {RESTORE_OUTCOME_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListSection, StatusPill, Text} from '@components/ui';

export function RestoreChanges({rows}: {rows: PreviewRow[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <Section
        title={t('backup.restore.changes')}
        rows={rows.filter(willChange)}
      />
      <Section
        title={t('data.unchanged')}
        rows={rows.filter(row => !willChange(row))}
      />
    </>
  );
}

function Section({
  title,
  rows,
}: {
  title: string;
  rows: PreviewRow[];
}): ReactNode {
  if (rows.length === 0) return null;
  return (
    <ListSection title={title}>
      {rows.map(({collection, label, holds, outcomes}) => (
        <View key={collection} accessible className="gap-1.5 px-card py-gap">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text weight="medium">{label}</Text>
            <Text variant="secondary">{holds}</Text>
          </View>
          {outcomes.length > 0 && (
            <View className="flex-row flex-wrap gap-1.5">
              {outcomes.map(({outcome, text}) => (
                <StatusPill
                  key={outcome}
                  label={text}
                  tone={RESTORE_OUTCOME_TONES[outcome]}
                />
              ))}
            </View>
          )}
        </View>
      ))}
    </ListSection>
  );
}
