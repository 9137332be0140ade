import type {Platform} from './platform';

export function withTabLock<T>(
  {otherTabs}: Platform,
  name: string,
  task: () => Promise<T>,
): Promise<T> {
  return otherTabs ? otherTabs.lock(name, task) : task();
}
