import {hasBill} from '@ustapad/core/domain/ledger/bills';
import {dueDateOf} from '@ustapad/core/domain/ledger/debts';
import type {EntryRow} from '@ustapad/core/domain/ledger/entries';
import type {Job} from '@ustapad/core/domain/records/records';
import {useJobDeletedText} from '@ustapad/core/hooks/installments/useJobDeletedText';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {jobTitle} from '@ustapad/core/i18n/jobTitle';
import {JOB_TONES} from '@ustapad/core/theme/tones';
import {CalendarRange, FileText, ImageIcon, Trash2, Wallet} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDelete} from '@/hooks/useDelete';
import {openDialog} from '@/store/dialog.store';
import {Amount, RowButton, TwoLines} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import type {EntryScope} from '@components/table/entryParts';
import {IconButton} from '@components/ui/Button';
import {Pill} from '@components/ui/Pill';
import {useJobProgress} from './useJobProgress';

/** The columns after the date and the customer. */
export function useJobColumns(scope: EntryScope): Column<EntryRow<Job>>[] {
  const {t} = useTranslation();
  return [
    {
      title: t('jobs.field.description'),
      sortBy: 'description',
      className: scope === 'everyone' ? 'max-sm:hidden' : undefined,
      cell: ({record}) => <Description job={record} />,
    },
    {
      title: t('jobs.field.amount'),
      sortBy: 'amount',
      className: 'w-[max(8rem,var(--amount-width))] text-right max-md:pr-card',
      cell: ({record}) => <JobAmount job={record} />,
    },
    {
      title: t('web.actions'),
      hidesTitle: true,
      className: 'w-32 !pl-0 max-md:hidden',
      cell: ({record}) => <Actions job={record} />,
    },
  ];
}

function Description({job}: {job: Job}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {id: jobId, customerId, photoKeys} = job;
  const dueDate = dueDateOf(job);
  const {open} = useJobProgress(job);
  return (
    <div className="flex items-center justify-between gap-1">
      <TwoLines
        detail={
          <span className="flex items-center gap-2">
            {open > 0 && dueDate && (
              <span className="truncate">
                {t('jobs.due', {day: format.day(dueDate)})}
              </span>
            )}
            <span className="max-md:hidden">
              <Status job={job} />
            </span>
          </span>
        }>
        <RowButton onClick={() => openDialog({type: 'job', customerId, jobId})}>
          {jobTitle(job, t)}
        </RowButton>
      </TwoLines>
      <div className="flex">
        {photoKeys.length > 0 && (
          <IconButton
            icon={ImageIcon}
            label={t('photos.count', {count: photoKeys.length})}
            onClick={() => openDialog({type: 'photos', photoKeys})}
          />
        )}
        {hasBill(job) && (
          <IconButton
            icon={FileText}
            label={`${t('bill.short')}: ${job.description}`}
            onClick={() => openDialog({type: 'bill', customerId, jobId})}
          />
        )}
      </div>
    </div>
  );
}

function Status({job}: {job: Job}): ReactNode {
  const {t} = useTranslation();
  const {status} = useJobProgress(job);
  return <Pill tone={JOB_TONES[status]}>{t(`terms.jobStatus.${status}`)}</Pill>;
}

function JobAmount({job}: {job: Job}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {open, onPlans} = useJobProgress(job);
  const left = open + onPlans;
  return (
    <div className="flex flex-col items-end">
      <Amount value={job.amount} />
      {left > 0 && left < job.amount && (
        <span className="text-caption text-muted max-md:hidden">
          {t('jobs.left', {amount: format.money(left)})}
        </span>
      )}
      <span className="md:hidden">
        <Status job={job} />
      </span>
    </div>
  );
}

function Actions({job}: {job: Job}): ReactNode {
  const {t} = useTranslation();
  const remove = useDelete();
  const deletedText = useJobDeletedText(job);
  const {id: jobId, customerId} = job;
  const {open} = useJobProgress(job);
  return (
    <div className="-mr-2 flex justify-end">
      {open > 0 && (
        <IconButton
          icon={CalendarRange}
          label={`${t('installments.split')}: ${jobTitle(job, t)}`}
          onClick={() => openDialog({type: 'plan', customerId, jobId})}
        />
      )}
      {open > 0 && (
        <IconButton
          icon={Wallet}
          label={t('installments.markPaid')}
          onClick={() => openDialog({type: 'payment', customerId, jobId})}
        />
      )}
      <IconButton
        icon={Trash2}
        label={t('common.delete')}
        onClick={() => remove('jobs', jobId, deletedText())}
      />
    </div>
  );
}
