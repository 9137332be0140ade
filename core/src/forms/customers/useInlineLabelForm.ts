import * as v from 'valibot';

import {
  colorForGroup,
  saveLabel,
  type LabelCollection,
} from '../../data/actions/customers/labels';
import {LabelNames} from '../../domain/customers/labelNames';
import type {Id} from '../../domain/records/fields';
import {useAccount} from '../../hooks/useSession';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {NAME_LIMITS, type LabelValues} from './useLabelForm';

/** Adds a group or a tag from a customer's form. A name already in use picks that label. */
export function useInlineLabelForm(
  collection: LabelCollection,
  onPicked: (labelId: Id) => void,
): SavingForm<LabelValues> {
  const {db} = useAccount();
  const newId = useRecordId(undefined);
  const color = colorForGroup(db.state.getState().groups.length);

  return useSavingForm({
    defaultValues: {name: '', color},
    schema: input =>
      v.object({name: input.text(NAME_LIMITS[collection]), color: v.string()}),
    async save(fields) {
      const labels = db.state.getState()[collection];
      const existing = new LabelNames(labels).find(fields.name);
      if (!existing) await saveLabel(db, collection, newId, fields);
      onPicked(existing?.id ?? newId);
    },
  });
}
