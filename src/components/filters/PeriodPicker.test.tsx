import {openScreen} from '@ustapad/dev/phone/harness/openScreen';

import {PeriodPicker} from './PeriodPicker';

const EARLY_MARCH = {from: '2027-03-01', to: '2027-03-05'};

it("takes a custom period's two ends in either order", async () => {
  const onChange = jest.fn();
  const picker = await openScreen(() => (
    <PeriodPicker value={EARLY_MARCH} onChange={onChange} />
  ));
  await picker.press('Mar 1, 2027 – Mar 5, 2027');

  await picker.press('Wednesday, March 10, 2027');
  await picker.press('Previous month');
  await picker.press('Sunday, February 28, 2027');
  await picker.press('Apply');

  expect(onChange).toHaveBeenCalledWith({from: '2027-02-28', to: '2027-03-10'});
});
