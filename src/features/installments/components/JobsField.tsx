import type {JobTicks} from '@ustapad/core/forms/installments/useJobTicks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FieldFrame} from '@components/form';
import {Amount, Button, ChoiceRow, ListSection} from '@components/ui';

export function JobsField({jobs}: {jobs: JobTicks}): ReactNode {
  const {t} = useTranslation();
  if (jobs.rows.length === 0) return null;

  return (
    <FieldFrame label={t('installments.field.jobs')} error={jobs.error}>
      <ListSection>
        {jobs.rows.map(({id, title, details, amount, isTicked}) => (
          <ChoiceRow
            key={id}
            title={title}
            subtitle={details}
            trailing={<Amount value={amount} />}
            checked={isTicked}
            onPress={() => jobs.toggle(id)}
          />
        ))}
        {jobs.hiddenCount > 0 && (
          <Button
            variant="text"
            label={t('installments.showMoreJobs', {count: jobs.hiddenCount})}
            onPress={jobs.showAll}
          />
        )}
      </ListSection>
    </FieldFrame>
  );
}
