import {phoneKey} from '../phones/phoneKey';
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

/**
 * Two people are the same when their numbers are. The name decides only when
 * one of them has no number, since many people share a name.
 */
export function knownPeople(people: readonly Person[]): KnownPeople {
  const numbers = new Set<string>();
  const names = new Set<string>();
  const namesWithNoNumber = new Set<string>();

  function add(person: Person): void {
    const number = phoneKey(person.phone);
    const name = nameKey(person.name);
    names.add(name);
    if (number) numbers.add(number);
    else namesWithNoNumber.add(name);
  }

  function has({name, phone}: Person): boolean {
    const number = phoneKey(phone);
    if (!number) return names.has(nameKey(name));
    return numbers.has(number) || namesWithNoNumber.has(nameKey(name));
  }

  people.forEach(add);
  return {has, add};
}
