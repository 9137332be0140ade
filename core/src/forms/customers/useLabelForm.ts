import * as v from 'valibot';

import {
  colorForGroup,
  saveLabel,
  type LabelCollection,
} from '../../data/actions/customers/labels';
import {LabelNames} from '../../domain/customers/labelNames';
import type {Id} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {useBook} from '../../hooks/useBook';
import {useAccount} from '../../hooks/useSession';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';

export const NAME_LIMITS = {groups: LIMITS.groupName, tags: LIMITS.tagName};

/** Tags have no colour, and ignore it. */
export type LabelValues = {name: string; color: string};

export interface LabelForm extends SavingForm<LabelValues> {
  labelId: Id;
}

/** Creates, renames or recolours a group or a tag. */
export function useLabelForm(
  collection: LabelCollection,
  existingId?: Id,
): LabelForm {
  const {db} = useAccount();
  const labelId = useRecordId(existingId);
  const saved = useBook(state => state.records[collection].get(labelId));
  const {records, groups} = db.state.getState();
  const defaultValues = {
    name: saved?.name ?? '',
    color: records.groups.get(labelId)?.color ?? colorForGroup(groups.length),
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
    save: fields => saveLabel(db, collection, labelId, fields),
  });
  useStoredValues(savingForm, saved && defaultValues);
  return {...savingForm, labelId};
}
