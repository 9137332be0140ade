import type {OnProgress} from '../../data/db/LocalDatabase';

/** Shares one progress bar between two steps. */
export function halvesOf(onProgress?: OnProgress): [OnProgress, OnProgress] {
  return [
    (done, total) => onProgress?.(done, 2 * total),
    (done, total) => onProgress?.(total + done, 2 * total),
  ];
}
