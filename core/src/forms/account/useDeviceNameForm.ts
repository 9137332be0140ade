import * as v from 'valibot';

import {LIMITS} from '../../domain/records/limits';
import {useDeviceName} from '../../hooks/account/useDeviceName';
import {useAccount} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';

export function useDeviceNameForm(): SavingForm<{name: string}> {
  const {db} = useAccount();
  return useSavingForm({
    defaultValues: {name: useDeviceName()},
    schema: input => v.object({name: input.text(LIMITS.deviceName)}),
    save: ({name}) => db.deviceName.rename(name),
  });
}
