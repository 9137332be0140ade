/** The second half of a double click. */
export function isRepeatClick({detail}: {detail: number}): boolean {
  return detail > 1;
}
