import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from './Button';
import { useConfirm } from './ConfirmDialog';
import { DateRangeSheet } from './DateRangeSheet';
import { DesignSystemProvider } from './DesignSystemProvider';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

function Wrapper({ children }) {
  return <DesignSystemProvider themeName="light">{children}</DesignSystemProvider>;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function SheetWithQuestion({ onAnswer }) {
  const confirm = useConfirm();
  const ask = () => confirm({ title: 'Delete it?', confirmLabel: 'Delete' }).then(onAnswer);
  return (
    <Sheet isOpen onClose={jest.fn()} title="Expense">
      <Button label="Ask" onPress={ask} />
    </Sheet>
  );
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('a dialog opened from a sheet resolves %s to %s', async (buttonName, expectedAnswer) => {
  const onAnswer = jest.fn();
  render(<SheetWithQuestion onAnswer={onAnswer} />, { wrapper: Wrapper });
  await pressButton('Ask');
  await pressButton(buttonName);
  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
});

function SiblingSheets() {
  const [isFirstOpen, setIsFirstOpen] = useState(true);
  return (
    <>
      <Sheet isOpen={isFirstOpen} onClose={() => setIsFirstOpen(false)} title="First" />
      <Sheet isOpen onClose={jest.fn()} title="Second" />
    </>
  );
}

test('a sheet waits for an open sibling to close', async () => {
  render(<SiblingSheets />, { wrapper: Wrapper });
  await screen.findByText('First');
  expect(screen.queryByText('Second')).toBeNull();
  await pressButton('Close');
  await screen.findByText('Second');
  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
});

test('a search in a select field ignores case and accents', async () => {
  const options = [
    { value: 'electrician', label: 'Électricien' },
    { value: 'roofer', label: 'Couvreur' },
  ];
  const onChange = jest.fn();
  render(
    <SelectField isSearchable label="Trade" options={options} value={null} onChange={onChange} />,
    { wrapper: Wrapper },
  );
  await pressButton(/Trade/);
  await userEvent.paste(await screen.findByLabelText('Search'), 'elec');
  await userEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith('electrician');
});

test('a date range chosen last day first is returned in order', async () => {
  const onSelect = jest.fn();
  const value = { startDate: '2027-03-01', endDate: '2027-03-02' };
  render(
    <DateRangeSheet
      isOpen
      title="Dates"
      today="2027-03-20"
      value={value}
      onClose={jest.fn()}
      onSelect={onSelect}
    />,
    { wrapper: Wrapper },
  );
  await pressButton('Wednesday, March 17, 2027');
  await pressButton('Monday, March 8, 2027');
  await pressButton('Use these dates');
  expect(onSelect).toHaveBeenCalledWith({ startDate: '2027-03-08', endDate: '2027-03-17' });
});
