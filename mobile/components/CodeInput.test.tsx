import { render, screen, userEvent } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';
import { DesignSystemProvider } from './DesignSystemProvider';

test.each([
  [' 481 207 ', [['481207']]],
  ['481', []],
])('pasting "%s" completes with %j', async (text, expectedCalls) => {
  const onComplete = jest.fn();
  render(
    <DesignSystemProvider themeName="light">
      <CodeInput label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />
    </DesignSystemProvider>,
  );
  await userEvent.paste(screen.getByLabelText('Code'), text);
  expect(onComplete.mock.calls).toEqual(expectedCalls);
});
