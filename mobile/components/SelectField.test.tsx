import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, renderComponent } from '@/test/components';

import { SelectField } from './SelectField';

test('a search in a select field ignores case and accents', async () => {
  const options = [
    { value: 'electrician', label: 'Électricien' },
    { value: 'roofer', label: 'Couvreur' },
  ];
  const onChange = jest.fn();
  renderComponent(
    <SelectField isSearchable label="Trade" options={options} value={null} onChange={onChange} />,
  );
  await pressButton(/Trade/);
  await userEvent.paste(await screen.findByLabelText('Search'), 'elec');
  await userEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith('electrician');
});
