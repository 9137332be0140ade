import {useSearchParams, type NavigateOptions} from 'react-router';

export type QueryChange = Record<string, string | null>;

/**
 * The URL's query parameters, so that Back and bookmarks keep a page's filters.
 * An empty value removes its parameter.
 */
export function useQueryParams(): [
  URLSearchParams,
  (change: QueryChange, options?: NavigateOptions) => void,
] {
  const [params, setParams] = useSearchParams();

  function update(change: QueryChange, options?: NavigateOptions): void {
    const next = new URLSearchParams(params);
    for (const [name, value] of Object.entries(change)) {
      if (value) next.set(name, value);
      else next.delete(name);
    }
    setParams(next, options);
  }

  return [params, update];
}

/** An address can hold anything, so its values are checked against the known ones. */
export function oneOf<Value extends string>(
  known: readonly Value[],
  value: string | null,
): Value | null {
  return known.find(candidate => candidate === value) ?? null;
}
