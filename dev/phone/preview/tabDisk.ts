import type {Disk} from '../../client/standInDevice';

// React Native's types do not name the browser's globals.
declare const window: {
  sessionStorage: {disk?: string};
  addEventListener(type: 'pagehide', listener: () => void): void;
};

function packMaps(_key: string, value: unknown): unknown {
  return value instanceof Map ? {map: [...value]} : value;
}

function unpackMaps(_key: string, value: {map?: unknown} | null): unknown {
  return Array.isArray(value?.map) ? new Map(value.map) : value;
}

/** Each browser tab is one phone, whose storage survives a reload. */
export function openTabDisk(): Disk {
  const saved = window.sessionStorage.disk;
  const disk: Disk = saved
    ? JSON.parse(saved, unpackMaps)
    : {entries: new Map(), photos: new Map(), tokens: null};
  window.addEventListener('pagehide', () => {
    window.sessionStorage.disk = JSON.stringify(disk, packMaps);
  });
  return disk;
}
