import type {Id} from '../../../domain/records/fields';
import type {OpenAccount} from '../../session/openAccount';

/** The address of the customer's statement page. What is unsent goes first, so that the page agrees with this device. */
export async function shareStatementLink(
  {sync, api}: OpenAccount,
  customerId: Id,
  signal?: AbortSignal,
): Promise<string> {
  await sync.pushNow();
  return api.shareStatementLink(customerId, signal);
}
