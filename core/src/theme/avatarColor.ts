import {labelColors} from './tokens';

const GROUNDS = Object.values(labelColors);

/** The same name has the same colour on every screen and device. */
export function avatarColor(name: string): string {
  const sum = Array.from(name).reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  return GROUNDS[sum % GROUNDS.length] ?? labelColors.blue;
}
