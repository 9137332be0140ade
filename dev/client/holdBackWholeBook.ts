import type {Platform} from '@ustapad/core/data/platform';

/** Keeps a starting app from finishing its read of the book, until the result is called. */
export function holdBackWholeBook({storage}: Platform): () => void {
  const {keys} = storage;
  let release = (): void => undefined;
  const released = new Promise<void>(resolve => (release = resolve));
  storage.keys = (prefix, except) => released.then(() => keys(prefix, except));
  return release;
}
