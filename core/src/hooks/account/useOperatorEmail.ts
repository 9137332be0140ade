import {useQuery} from '@tanstack/react-query';

import {
  fetchOperatorEmail,
  rememberedOperatorEmail,
} from '../../data/api/operatorEmail';
import {useClient} from '../useSession';

/** Where to write to whoever runs the server. Null if they have given no address. */
export function useOperatorEmail(): string | null {
  const {platform} = useClient();
  const {data: remembered = null} = useQuery({
    queryKey: ['operatorEmail', 'remembered'],
    queryFn: () => rememberedOperatorEmail(platform),
  });
  const {data: email = remembered} = useQuery({
    queryKey: ['operatorEmail', 'fetched'],
    queryFn: ({signal}) => fetchOperatorEmail(platform, signal),
  });
  return email;
}
