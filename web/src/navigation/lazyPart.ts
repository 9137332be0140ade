import {lazy, type ComponentType} from 'react';

import {NotLoadedDialog, NotLoadedPage} from './NotLoaded';

/**
 * `React.lazy` for a named export. Its script can be out of reach: offline, or
 * replaced by a new release. `NotLoaded` is then drawn, and the rest goes on working.
 */
export function lazyPart<Props>(
  load: () => Promise<ComponentType<Props>>,
  NotLoaded: ComponentType<Props> = NotLoadedPage,
): ComponentType<Props> {
  return lazy(async () => ({default: await load().catch(() => NotLoaded)}));
}

export function lazyDialog<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazyPart<Props>(load, NotLoadedDialog);
}
