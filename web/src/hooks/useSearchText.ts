import {useAccount} from '@ustapad/core/hooks/useSession';

import {recallSearch, rememberSearch} from '@services/searchHistory';
import {useQueryParams} from './useQueryParams';

/** What a page's search box holds. Back brings it back, though the address never shows it. */
export function useSearchText(): [string, (text: string) => void] {
  const [params, update] = useQueryParams();
  const account = useAccount();
  const search = recallSearch(account, params.get('q'));

  function setSearch(text: string): void {
    // Back undoes a whole search, and not one letter of it.
    const isTypingOn = search !== '' && text !== '';
    update({q: text && rememberSearch(account, text)}, {replace: isTypingOn});
  }

  return [search, setSearch];
}
