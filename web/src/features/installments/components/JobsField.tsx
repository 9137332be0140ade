import type {JobTicks} from '@ustapad/core/forms/installments/useJobTicks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CheckRow} from '@components/form/CheckRow';
import {FieldGroup} from '@components/form/Field';
import {Amount} from '@components/table/cells';
import {Button} from '@components/ui/Button';

export function JobsField({jobs}: {jobs: JobTicks}): ReactNode {
  const {t} = useTranslation();
  if (jobs.rows.length === 0) return null;

  return (
    <FieldGroup label={t('installments.field.jobs')} error={jobs.error}>
      <div className="w-full divide-y rounded-control border px-card">
        {jobs.rows.map(({id, title, details, amount, isTicked}) => (
          <CheckRow
            key={id}
            isChecked={isTicked}
            onChange={() => jobs.toggle(id)}>
            <span className="min-w-0 flex-1">
              <span className="block break-words font-medium">{title}</span>
              <span className="block text-caption text-muted">{details}</span>
            </span>
            <Amount value={amount} />
          </CheckRow>
        ))}
      </div>
      {jobs.hiddenCount > 0 && (
        <Button isSmall variant="quiet" onClick={jobs.showAll}>
          {t('installments.showMoreJobs', {count: jobs.hiddenCount})}
        </Button>
      )}
    </FieldGroup>
  );
}
