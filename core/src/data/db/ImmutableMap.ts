/** A value of `undefined` removes the key. */
export type MapChanges<Key, Value> = ReadonlyMap<Key, Value | undefined>;

/** A lookup may search every layer, so they are merged once there are this many. */
const MAX_LAYERS = 32;

/**
 * A map whose content never changes. Copying a large book's payments would take
 * longer than the rest of a save, so `with` lays the changes over the entries
 * that it shares with this map, and copying waits until the result is walked.
 */
export class ImmutableMap<Key, Value> implements ReadonlyMap<Key, Value> {
  constructor(
    private base: ReadonlyMap<Key, Value> = new Map(),
    /** Newest first. */
    private layers: MapChanges<Key, Value>[] = [],
  ) {}

  /** The result keeps `changes`, so the caller must not alter them afterwards. */
  with(changes: MapChanges<Key, Value>): ImmutableMap<Key, Value> {
    if (changes.size === 0) return this;
    if (this.layers.length >= MAX_LAYERS) this.merged();
    return new ImmutableMap(this.base, [changes, ...this.layers]);
  }

  get(key: Key): Value | undefined {
    for (const layer of this.layers) {
      if (layer.has(key)) return layer.get(key);
    }
    return this.base.get(key);
  }

  has(key: Key): boolean {
    return this.get(key) !== undefined;
  }

  get size(): number {
    return this.merged().size;
  }

  keys(): MapIterator<Key> {
    return this.merged().keys();
  }

  values(): MapIterator<Value> {
    return this.merged().values();
  }

  entries(): MapIterator<[Key, Value]> {
    return this.merged().entries();
  }

  [Symbol.iterator](): MapIterator<[Key, Value]> {
    return this.entries();
  }

  forEach(visit: (value: Value, key: Key, map: this) => void): void {
    this.merged().forEach((value, key) => visit(value, key, this));
  }

  private merged(): ReadonlyMap<Key, Value> {
    if (this.layers.length === 0) return this.base;
    const merged = new Map(this.base);
    for (const layer of this.layers.reverse()) {
      layer.forEach((value, key) =>
        value === undefined ? merged.delete(key) : merged.set(key, value),
      );
    }
    this.base = merged;
    this.layers = [];
    return merged;
  }
}
