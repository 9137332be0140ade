import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {useJobDeletedText} from '@ustapad/core/hooks/installments/useJobDeletedText';
import {useMemo, type ReactNode} from 'react';

import {DeleteButton} from '@components/form';

interface DeleteJobButtonProps {
  customerId: Id;
  job: JobForm;
}

export function DeleteJobButton({
  customerId,
  job: {form, jobId: id, kind},
}: DeleteJobButtonProps): ReactNode {
  const resultText = useResultText();
  const deletedText = useJobDeletedText({id, customerId, kind});
  const done = useMemo(() => deletedText(), [deletedText]);
  return (
    <DeleteButton
      form={form}
      collection="jobs"
      id={id}
      done={resultText(done, 'jobs', id)}
    />
  );
}
