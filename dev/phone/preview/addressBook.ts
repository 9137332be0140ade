import type {DeviceContact} from '@services/contacts';

const NAMES = [
  'Amelia Hart',
  'Çağrı Öztürk',
  'Daniel Okafor',
  'Gül Şahin',
  'Harbour Café',
  'İlker Aydın',
  'Priya Nair',
  'Tom Whitfield',
];

// Britain keeps the numbers 07700 900000 to 900999 for fiction.
export const ADDRESS_BOOK: DeviceContact[] = NAMES.map((name, position) => ({
  sourceId: String(position),
  name,
  phone: `+44 7700 90090${position}`,
  address: null,
}));
