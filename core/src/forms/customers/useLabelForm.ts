import * as v from 'valibot';

import {
  addLabel,
  colorForGroup,
  saveLabel,
  type LabelCollection,
} from '../../data/actions/customers/labels';
import {LabelNames} from '../../domain/customers/labelNames';
import type {Id} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {useBook} from '../../hooks/useBook';
import {useAccount} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';

export const NAME_LIMITS = {groups: LIMITS.groupName, tags: LIMITS.tagName};

/** Tags have no colour, and ignore it. */
export type LabelValues = {name: string; color: string};

/** Creates, renames or recolours a group or a tag. */
export function useLabelForm(
  collection: LabelCollection,
  labelId?: Id,
): SavingForm<LabelValues> {
  const {db} = useAccount();
  const saved = useBook(state =>
    labelId ? state.records[collection].get(labelId) : undefined,
  );
  const {records, groups} = db.state.getState();
  const savedColor = saved && records.groups.get(saved.id)?.color;
  const defaultValues = {
    name: saved?.name ?? '',
    color: savedColor ?? colorForGroup(groups.length),
  };

  function isFree(name: string): boolean {
    const labels = db.state.getState()[collection];
    const others = labels.filter(label => label.id !== labelId);
    return !new LabelNames(others).find(name);
  }

  const savingForm = useSavingForm({
    defaultValues,
    schema: input =>
      v.object({
        name: v.pipe(
          input.text(NAME_LIMITS[collection]),
          v.check(isFree, input.t('validation.nameTaken')),
        ),
        color: v.string(),
      }),
    async save(fields) {
      if (labelId) await saveLabel(db, collection, labelId, fields);
      else await addLabel(db, collection, fields);
    },
  });
  useStoredValues(savingForm, saved && defaultValues);
  return savingForm;
}
