import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/test/components';

import { CodeInput } from './CodeInput';

test.each([
  [' 481 207 ', [['481207']]],
  ['481', []],
])('pasting "%s" completes with %j', async (text, expectedCalls) => {
  const onComplete = jest.fn();
  renderComponent(
    <CodeInput label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />,
  );
  await userEvent.paste(screen.getByLabelText('Code'), text);
  expect(onComplete.mock.calls).toEqual(expectedCalls);
});
