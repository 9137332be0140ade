import {phoneEnding, phoneKey} from '../phones/phoneKey';
import {foldText} from './search';

interface Person {
  name: string;
  phone: string | null;
}

export interface KnownPeople {
  has: (person: Person) => boolean;
  add: (person: Person) => void;
}

export function nameKey(name: string): string {
  return foldText(name).replace(/\s+/g, ' ').trim();
}

export function findByPhone<Found extends Person>(
  people: readonly Found[],
  phone: string | null,
  country: string,
): Found | null {
  const ending = phoneEnding(phone, country);
  if (ending === null) return null;
  const hasTheNumber = (other: Person): boolean =>
    phoneEnding(other.phone, country) === ending &&
    (other.phone === phone ||
      phoneKey(other.phone, country) === phoneKey(phone, country));
  return people.find(hasTheNumber) ?? null;
}

/**
 * Two people are the same when their numbers are. The name decides only when
 * one of them has no number, since many people share a name.
 */
export function knownPeople(
  people: readonly Person[],
  country: string,
): KnownPeople {
  const byEnding = new Map<string, Person[]>();
  const names = new Set<string>();
  const namesWithNoNumber = new Set<string>();

  function add(person: Person): void {
    const ending = phoneEnding(person.phone, country);
    const name = nameKey(person.name);
    names.add(name);
    if (!ending) namesWithNoNumber.add(name);
    else if (byEnding.has(ending)) byEnding.get(ending)?.push(person);
    else byEnding.set(ending, [person]);
  }

  function has({name, phone}: Person): boolean {
    const ending = phoneEnding(phone, country);
    if (!ending) return names.has(nameKey(name));
    return (
      findByPhone(byEnding.get(ending) ?? [], phone, country) !== null ||
      namesWithNoNumber.has(nameKey(name))
    );
  }

  people.forEach(add);
  return {has, add};
}
