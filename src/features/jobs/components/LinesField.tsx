import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {useJobLines} from '@ustapad/core/forms/ledger/useJobLines';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActionPill, Banner, Text} from '@components/ui';
import {LineCard} from './LineCard';

export function LinesField({job}: {job: JobForm}): ReactNode {
  const {t} = useTranslation();
  const {rows, add, total, difference} = useJobLines(job);
  const hasLines = rows.length > 0;

  return (
    <View className="gap-2">
      {rows.map(row => (
        <LineCard key={row.id} form={job.form} row={row} />
      ))}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {add && (
          <ActionPill
            icon="playlist-plus"
            label={t(hasLines ? 'jobs.lines.add' : 'jobs.lines.addFirst')}
            onPress={add}
          />
        )}
        {hasLines && (
          <Text weight="semibold">{t('jobs.lines.total', {total})}</Text>
        )}
      </View>
      {difference && (
        <Banner
          message={difference.message}
          action={{label: difference.label, onPress: difference.settle}}
        />
      )}
    </View>
  );
}
