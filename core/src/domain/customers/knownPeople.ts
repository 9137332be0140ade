import {phoneEnding, phoneKey} from '../phones/phoneKey';
import {foldText} from './search';

export interface Person {
  name: string;
  phone: string | null;
}

export interface KnownPeople<Known> {
  add: (person: Known) => void;
  /** Someone with this name and number. The name is enough when either has no number. */
  find: (person: Person) => Known | undefined;
  /** Those with this number, under any name. */
  withNumber: (person: Person) => Known[];
  /** Those with this name, under any number. */
  withName: (person: Person) => Known[];
}

/** A number or a name that more people share says nothing about who someone is. */
const MOST_SHARING = 20;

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

export function knownPeople<Known extends Person>(
  people: readonly Known[],
  country: string,
): KnownPeople<Known> {
  const byName = new Map<string, Known[]>();
  const byEnding = new Map<string, Known[]>();
  const byBoth = new Map<string, Known[]>();

  function add(person: Known): void {
    const name = nameKey(person.name);
    const ending = phoneEnding(person.phone, country);
    addTo(byName, name, person);
    addTo(byBoth, `${ending ?? ''}/${name}`, person);
    if (ending) addTo(byEnding, ending, person);
  }

  function find(person: Person): Known | undefined {
    const name = nameKey(person.name);
    const ending = phoneEnding(person.phone, country);
    const withNoNumber = byBoth.get(`/${name}`)?.[0];
    if (!ending) return withNoNumber ?? byName.get(name)?.[0];
    const alike = byBoth.get(`${ending}/${name}`) ?? [];
    return findByPhone(alike, person.phone, country) ?? withNoNumber;
  }

  function withNumber({phone}: Person): Known[] {
    return ifFew(byEnding.get(phoneEnding(phone, country) ?? '')).filter(
      other => findByPhone([other], phone, country),
    );
  }

  people.forEach(add);
  return {
    add,
    find,
    withNumber,
    withName: ({name}) => ifFew(byName.get(nameKey(name))),
  };
}

export function addTo<Item>(
  groups: Map<string, Item[]>,
  key: string,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

function ifFew<Item>(items: Item[] = []): Item[] {
  return items.length > MOST_SHARING ? [] : items;
}
