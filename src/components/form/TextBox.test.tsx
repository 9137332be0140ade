import {fireEvent, render, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';

import {TextBox} from './TextBox';

const setSelection = jest.fn();
// Jest's TextInput lacks this method of the real one.
Object.assign(TextInput.prototype, {setSelection});

beforeEach(() => setSelection.mockClear());

it('selects a prefilled amount on iOS, so that typing replaces it', () => {
  render(<TextBox label="Amount" value="300.00" autoFocus selectTextOnFocus />);

  fireEvent(screen.getByLabelText('Amount'), 'focus');

  expect(setSelection).toHaveBeenCalledWith(0, '300.00'.length);
});

it('leaves the cursor alone in an ordinary field', () => {
  render(<TextBox label="Name" value="Ali" />);

  fireEvent(screen.getByLabelText('Name'), 'focus');

  expect(setSelection).not.toHaveBeenCalled();
});
