import {useEffect, useRef} from 'react';
import type {FieldValues, Path, PathValue} from 'react-hook-form';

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
    const before = shown.current;
    if (!stored || !before || isSame(stored, before)) return;
    shown.current = stored;
    const lists = listsAfter(before, stored, form.getValues());
    form.reset(stored, {
      keepDirtyValues: true,
      keepDirty: true,
      keepErrors: true,
      keepIsSubmitted: true,
    });
    for (const [name, list] of lists) {
      form.setValue(
        name as Path<Values>,
        list as PathValue<Values, Path<Values>>,
        {shouldDirty: true},
      );
    }
  }, [form, stored]);
}

/**
 * Each list of photos or tags as it is now stored, with the user's own additions
 * and removals. A list of rows has no keys to merge by, so it is taken whole.
 */
function listsAfter(
  before: FieldValues,
  stored: FieldValues,
  typed: FieldValues,
): [name: string, list: unknown[]][] {
  return Object.keys(stored).flatMap((name): [string, unknown[]][] => {
    const [old, current, own] = [before[name], stored[name], typed[name]];
    if (!Array.isArray(current)) return [];
    // The rows are copied, since resetting the form changes them in place.
    if (!isKeyList(old) || !isKeyList(current) || !isKeyList(own))
      return [
        [
          name,
          isSame(own, old) ? current : own.map((row: object) => ({...row})),
        ],
      ];
    const removed = old.filter(key => !own.includes(key));
    const added = own.filter(key => !old.includes(key));
    const list = [...new Set([...current, ...added])];
    return [[name, list.filter(key => !removed.includes(key))]];
  });
}

function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function isKeyList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(item => typeof item === 'string');
}
