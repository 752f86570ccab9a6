import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { TRANSITION_DURATION_MS } from '@/constants/tokens';

import { DesignSystemProvider } from './DesignSystemProvider';
import { ModalLayer } from './ModalLayer';

const Stack = createNativeStackNavigator();

function Wrapper({ children }) {
  return <DesignSystemProvider themeName="light">{children}</DesignSystemProvider>;
}

function Layer({ label, isOpen = true, children = null }) {
  return (
    <ModalLayer isOpen={isOpen} label={label} onClose={jest.fn()}>
      {children}
    </ModalLayer>
  );
}

function listPresentedLabels() {
  return screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);
}

function finishTransition() {
  return act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await finishTransition();
  jest.useRealTimers();
});

test('the layer of a covered screen does not block the layer of the visible screen', async () => {
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="First">{() => <Layer label="First" />}</Stack.Screen>
        <Stack.Screen name="Second">{() => <Layer label="Second" />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: Wrapper },
  );
  await finishTransition();

  act(() => navigationRef.navigate('Second'));
  await finishTransition();
  await finishTransition();

  expect(listPresentedLabels()).toEqual(['Second']);
});

test('a layer is dismissed after the layer that it presents', async () => {
  const createLayers = (isOpen) => (
    <Layer label="Parent" isOpen={isOpen}>
      <Layer label="Child" />
    </Layer>
  );
  render(createLayers(true), { wrapper: Wrapper });
  await finishTransition();
  expect(listPresentedLabels()).toEqual(['Parent', 'Child']);

  screen.rerender(createLayers(false));
  await finishTransition();
  expect(listPresentedLabels()).toEqual(['Parent']);

  await finishTransition();
  expect(listPresentedLabels()).toEqual([]);
});
