import {lazy, type ComponentType} from 'react';

/** `React.lazy` for a named export. */
export function lazyPart<Props>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy(async () => ({default: await load()}));
}
