import type {Id} from '@ustapad/core/domain/records/fields';

export interface Random {
  /** Both ends are included. */
  between(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item;
  id(): Id;
}

/** Marsaglia's xorshift: the same seed gives the same values everywhere. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1) || 1;

  function next(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state >>> 0;
  }

  const hex = (length: number): string =>
    next().toString(16).padStart(8, '0').slice(0, length);

  return {
    between: (min, max) => min + (next() % (max - min + 1)),
    pick: <Item>(items: readonly Item[]) =>
      items[next() % items.length] as Item,
    id: () =>
      [hex(8), hex(4), `4${hex(3)}`, `8${hex(3)}`, hex(6) + hex(6)].join('-'),
  };
}
