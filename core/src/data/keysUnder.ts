/** The keys that begin with `prefix`, and not with `except`. */
export function keysUnder(
  keys: readonly string[],
  prefix: string,
  except?: string,
): string[] {
  return keys.filter(
    key => key.startsWith(prefix) && !(except && key.startsWith(except)),
  );
}
