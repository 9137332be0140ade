import type {OtherTabs} from '@ustapad/core/data/platform';

// A channel does not receive its own messages, so sending and listening on one
// hides this tab's writes.
const writes = new BroadcastChannel('ustapad-writes');

// A page that comes back from the back/forward cache has missed those messages.
window.addEventListener('pageshow', event => {
  if (event.persisted) window.location.reload();
});

export function tellOtherTabs(keys: readonly string[]): void {
  writes.postMessage(keys);
}

export const otherTabs: OtherTabs = {
  lock: async (name, task) => navigator.locks.request(name, task),
  watchWrites(listener) {
    const onMessage = (event: MessageEvent<string[]>): void =>
      listener(event.data);
    writes.addEventListener('message', onMessage);
    return () => writes.removeEventListener('message', onMessage);
  },
};
