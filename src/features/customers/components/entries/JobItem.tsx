import {hasBill} from '@ustapad/core/domain/ledger/bills';
import {dueDateOf} from '@ustapad/core/domain/ledger/debts';
import type {JobProgress} from '@ustapad/core/domain/ledger/jobProgress';
import type {Job} from '@ustapad/core/domain/records/records';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {jobTitle} from '@ustapad/core/i18n/jobTitle';
import {JOB_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, IconButton, StatusPill} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {Details} from './Details';
import {DocumentButton} from './DocumentButton';
import {EntrySummary} from './EntrySummary';
import {MarkPaidButton} from './MarkPaidButton';

interface JobItemProps {
  job: Job;
  progress: JobProgress;
}

export function JobItem({
  job,
  progress: {status, open, onPlans},
}: JobItemProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const target = {customerId: job.customerId, jobId: job.id};
  const title = jobTitle(job, t);
  const dueDate = dueDateOf(job);
  const photos = job.photoKeys.length;
  const figures = (
    <>
      <Amount value={job.amount} />
      <StatusPill
        label={t(`terms.jobStatus.${status}`)}
        tone={JOB_TONES[status]}
      />
    </>
  );

  return (
    <>
      <View className="flex-row">
        <EntrySummary
          title={title}
          figures={figures}
          onPress={() => navigation.navigate('JobEdit', target)}>
          <Details
            parts={[
              format.day(job.date),
              onPlans > 0 &&
                t('installments.leftOnPlans', {
                  amount: format.money(onPlans),
                }),
              photos > 0 && t('photos.count', {count: photos}),
            ]}
          />
        </EntrySummary>
        {hasBill(job) && (
          <DocumentButton
            icon="file-document-outline"
            label={t('bill.short')}
            about={title}
            onPress={() => navigation.navigate('Bill', target)}
          />
        )}
      </View>
      {open > 0 && (
        <View className="flex-row items-center justify-between px-gap pb-0.5">
          <Details
            parts={[
              t('jobs.left', {amount: format.money(open)}),
              dueDate && t('jobs.due', {day: format.day(dueDate)}),
            ]}
          />
          <View className="flex-row items-center">
            <IconButton
              icon="calendar-sync-outline"
              tone="brand"
              label={`${t('installments.split')}: ${title}`}
              onPress={() => navigation.navigate('InstallmentPlan', target)}
            />
            <MarkPaidButton what={title} target={target} />
          </View>
        </View>
      )}
    </>
  );
}
