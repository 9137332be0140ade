import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import type {LineRow} from '@ustapad/core/forms/ledger/useJobLines';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AmountField, FieldPair, TextField} from '@components/form';
import {Card, IconButton} from '@components/ui';
import {JobChips} from './JobChips';

interface LineCardProps extends Pick<JobForm, 'form'> {
  row: LineRow;
}

export function LineCard({
  form: {control, setFocus},
  row: {name, position, suggestions, remove},
}: LineCardProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Card className="gap-2 overflow-hidden">
      <TextField
        control={control}
        name={`${name}.description`}
        label={t('jobs.lines.description', {position})}
        placeholder={t('jobs.lines.descriptionExample')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`${name}.price`)}
        trailing={
          <IconButton
            icon="trash-can-outline"
            tone="muted"
            label={t('jobs.lines.remove', {position})}
            onPress={remove}
          />
        }
      />
      <JobChips jobs={suggestions} />
      <FieldPair>
        <TextField
          selectTextOnFocus
          control={control}
          name={`${name}.quantity`}
          label={t('jobs.lines.quantity')}
          inputMode="decimal"
        />
        <AmountField
          large={false}
          control={control}
          name={`${name}.price`}
          label={t('jobs.lines.price')}
        />
      </FieldPair>
    </Card>
  );
}
