import {hasBill} from '@ustapad/core/domain/ledger/bills';
import {dueDateOf} from '@ustapad/core/domain/ledger/debts';
import type {JobProgress} from '@ustapad/core/domain/ledger/jobProgress';
import type {Job} from '@ustapad/core/domain/records/records';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {jobTitle} from '@ustapad/core/i18n/jobTitle';
import {JOB_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {
  Amount,
  Card,
  FigureRow,
  IconButton,
  StatusPill,
  Text,
} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {Details} from './Details';
import {DocumentButton} from './DocumentButton';
import {PayButton} from './PayButton';

interface JobCardProps {
  job: Job;
  progress: JobProgress;
}

export function JobCard({
  job,
  progress: {status, open, onPlans},
}: JobCardProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const target = {customerId: job.customerId, jobId: job.id};
  const title = jobTitle(job, t);
  const dueDate = dueDateOf(job);
  const photos = job.photoKeys.length;
  const figure = (
    <View className="items-end gap-0.5">
      <Amount value={job.amount} />
      <StatusPill
        label={t(`terms.jobStatus.${status}`)}
        tone={JOB_TONES[status]}
      />
    </View>
  );

  return (
    <Card flush>
      <View className="flex-row">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('JobEdit', target)}
          className="flex-1 flex-row gap-gap px-card py-gap active:bg-brand-tint">
          <FigureRow align="top" figure={figure}>
            <Text weight="medium" numberOfLines={3} className="mb-0.5">
              {title}
            </Text>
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
          </FigureRow>
        </Pressable>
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
        <View className="flex-row items-center justify-between gap-gap border-t border-border py-0.5 pl-card pr-gap">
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
            <PayButton what={title} target={target} />
          </View>
        </View>
      )}
    </Card>
  );
}
