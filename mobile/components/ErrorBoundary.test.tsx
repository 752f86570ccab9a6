import { screen } from '@testing-library/react-native';

import { pressButton, renderComponent } from '@/test/components';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const renderError = new Error('render failed');

function renderFailingChild() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getText = jest.fn(() => {
    throw renderError;
  });
  const onError = jest.fn();
  const Child = () => <Text>{getText()}</Text>;
  renderComponent(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { getText, onError };
}

afterEach(() => jest.restoreAllMocks());

test('reports a render error', async () => {
  const { onError } = renderFailingChild();
  await screen.findByText('Aplomb hit a problem');
  expect(onError).toHaveBeenCalledWith(renderError);
});

test('renders the children again on retry', async () => {
  const { getText } = renderFailingChild();
  getText.mockImplementation(() => 'Recovered');
  await pressButton('Try again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
