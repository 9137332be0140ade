import {render, screen} from '@testing-library/react-native';

import {axisStep} from './chartAxis';
import {MonthBars} from './components/MonthBars';

// The chart starts a timer that it never clears.
jest.useFakeTimers();

it('draws nothing below the axis for a month of more refunds than payments', () => {
  const labels = ['$0', '$1', '$2', '$3', '$4'];
  const months = [{month: '2027-03-01', billed: 400, collected: -300}];

  render(
    <MonthBars
      months={months}
      width={260}
      axis={{step: 100, labels, width: 30}}
    />,
  );

  expect(screen.getAllByText(/\d/)).toHaveLength(labels.length);
});

it.each([
  [0, 100],
  [400_000, 100_000],
  [400_001, 150_000],
  [3_500_000, 1_000_000],
])('spaces the grid lines for a highest bar of %i by %i', (highest, step) => {
  expect(axisStep(highest)).toBe(step);
});
