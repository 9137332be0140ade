import {useWatch, type FieldValues, type Path} from 'react-hook-form';

import type {Money} from '../domain/records/fields';
import {useFormat} from '../hooks/useFormat';
import type {SavingForm} from './useSavingForm';

/** What an amount field holds just now, for live previews. Zero while it cannot be read. */
export function useTypedAmount<Values extends FieldValues>(
  {form}: Pick<SavingForm<Values>, 'form'>,
  name: Path<Values>,
): Money {
  const parsed = useFormat().parseAmount(
    useWatch({control: form.control, name}),
  );
  return parsed.ok ? parsed.amount : 0;
}
