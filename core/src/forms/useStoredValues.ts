import {useEffect, useRef} from 'react';
import type {FieldValues} from 'react-hook-form';

import type {SavingForm} from './useSavingForm';

/**
 * Another device may change a record while its form is open. The fields that
 * the user has not touched follow it, so that saving does not put them back.
 */
export function useStoredValues<Values extends FieldValues>(
  {form}: SavingForm<Values>,
  stored: NoInfer<Values> | undefined,
): void {
  const shown = useRef(stored);
  useEffect(() => {
    const isEditing = stored && shown.current;
    if (!isEditing || JSON.stringify(stored) === JSON.stringify(shown.current))
      return;
    shown.current = stored;
    form.reset(stored, {
      keepDirtyValues: true,
      keepDirty: true,
      keepErrors: true,
      keepIsSubmitted: true,
    });
  }, [form, stored]);
}
