import {useStore} from 'zustand';

import {useAccount} from '../useSession';

export function useDeviceName(): string {
  return useStore(useAccount().db.deviceName.state, ({name}) => name);
}
