import {useState} from 'react';

export interface Selection {
  /** In the order in which they were chosen. */
  ids: ReadonlySet<string>;
  has: (id: string) => boolean;
  set: (ids: readonly string[], areChosen: boolean) => void;
}

/** The ticked rows of a list. */
export function useSelection(
  tickedAtFirst: () => readonly string[] = () => [],
): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>(
    () => new Set(tickedAtFirst()),
  );

  function set(changed: readonly string[], areChosen: boolean): void {
    setIds(before => {
      const after = new Set(before);
      for (const id of changed) {
        if (areChosen) after.add(id);
        else after.delete(id);
      }
      return after;
    });
  }

  return {ids, has: id => ids.has(id), set};
}
