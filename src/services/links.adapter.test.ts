import {Linking} from 'react-native';

import {links} from './links.adapter';

it('says so when an app opens the address', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  expect(await links.open('tel:05012345678')).toBe('opened');
});

it('reports a missing app as a result', async () => {
  jest
    .spyOn(Linking, 'openURL')
    .mockRejectedValue(new Error('No Activity found'));

  expect(await links.open('whatsapp://send?phone=1')).toBe('notInstalled');
});
