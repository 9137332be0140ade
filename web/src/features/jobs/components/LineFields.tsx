import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import type {LineRow} from '@ustapad/core/forms/ledger/useJobLines';
import {Trash2} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form/TextField';
import {IconButton} from '@components/ui/Button';
import {JobChips} from './JobChips';

interface LineFieldsProps extends Pick<JobForm, 'form'> {
  row: LineRow;
}

export function LineFields({
  form,
  row: {name, position, suggestions, remove},
}: LineFieldsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <div className="space-y-2">
      <div className="grid grid-cols-[1fr_1fr_auto] gap-2 sm:grid-cols-[1fr_5rem_7rem_auto]">
        <div className="max-sm:col-span-3">
          <TextField
            form={form}
            name={`${name}.description`}
            label={t('jobs.lines.description', {position})}
            placeholder={t('jobs.lines.descriptionExample')}
          />
        </div>
        <TextField
          form={form}
          name={`${name}.quantity`}
          label={t('jobs.lines.quantity')}
          inputMode="decimal"
        />
        <TextField
          form={form}
          name={`${name}.price`}
          label={t('jobs.lines.price')}
          inputMode="decimal"
        />
        <IconButton
          icon={Trash2}
          label={t('jobs.lines.remove', {position})}
          onClick={remove}
          className="mt-7"
        />
      </div>
      <JobChips
        label={t('jobs.lines.earlier')}
        jobs={suggestions}
        onChosen={() => form.setFocus(`${name}.quantity`, {shouldSelect: true})}
      />
    </div>
  );
}
