import type {Id} from '../records/fields';
import type {Customer} from '../records/records';

interface Named {
  name: string;
}

/** A capital I is `ı` in Turkish and `i` in English, and a book may hold both. */
function lowerCases(name: string): string[] {
  const text = name.trim().normalize('NFC');
  const turkish = text.replace(/I/g, 'ı').replace(/İ/g, 'i');
  return [`tr ${turkish.toLowerCase()}`, `en ${text.toLowerCase()}`];
}

/** Finds groups or tags by name. Case does not count and accents do: "ÇAM" is "çam", but not "cam". */
export class LabelNames<Label extends Named> {
  private readonly labels = new Map<string, Label>();

  constructor(labels: readonly Label[]) {
    labels.forEach(label => this.add(label));
  }

  add(label: Label): void {
    for (const key of lowerCases(label.name)) this.labels.set(key, label);
  }

  find(name: string): Label | undefined {
    return lowerCases(name)
      .map(key => this.labels.get(key))
      .find(Boolean);
  }
}

export function hasLabel({groupId, tagIds}: Customer, labelId: Id): boolean {
  return groupId === labelId || tagIds.includes(labelId);
}
