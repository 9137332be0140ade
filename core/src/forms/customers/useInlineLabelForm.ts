import * as v from 'valibot';

import {
  addLabel,
  colorForGroup,
  type LabelCollection,
} from '../../data/actions/customers/labels';
import type {Id} from '../../domain/records/fields';
import {useAccount} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';
import {NAME_LIMITS, type LabelValues} from './useLabelForm';

/** Adds a group or a tag from a customer's form. A name already in use picks that label. */
export function useInlineLabelForm(
  collection: LabelCollection,
  onPicked: (labelId: Id) => void,
): SavingForm<LabelValues> {
  const {db} = useAccount();
  const color = colorForGroup(db.state.getState().groups.length);

  return useSavingForm({
    defaultValues: {name: '', color},
    schema: input =>
      v.object({name: input.text(NAME_LIMITS[collection]), color: v.string()}),
    save: async fields => onPicked(await addLabel(db, collection, fields)),
  });
}
