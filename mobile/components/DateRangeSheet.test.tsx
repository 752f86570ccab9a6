import { pressButton, renderComponent } from '@/test/components';

import { DateRangeSheet } from './DateRangeSheet';

test('a date range chosen last day first is returned in order', async () => {
  const onSelect = jest.fn();
  const value = { startDate: '2027-03-01', endDate: '2027-03-02' };
  renderComponent(
    <DateRangeSheet
      isOpen
      title="Dates"
      today="2027-03-20"
      value={value}
      onClose={jest.fn()}
      onSelect={onSelect}
    />,
  );
  await pressButton('Wednesday, March 17, 2027');
  await pressButton('Monday, March 8, 2027');
  await pressButton('Use these dates');
  expect(onSelect).toHaveBeenCalledWith({ startDate: '2027-03-08', endDate: '2027-03-17' });
});
