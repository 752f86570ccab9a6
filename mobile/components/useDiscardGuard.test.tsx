import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';
import { DesignSystemProvider } from './DesignSystemProvider';
import { Screen } from './Screen';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function SiteList() {
  return <Screen leading="none" title="List" />;
}

function DirtyEditor({ navigation }) {
  const { allowLeaving } = useDiscardGuard(true);
  function save() {
    allowLeaving();
    navigation.goBack();
  }
  return <Screen title="Editor" footer={<Button label="Save" onPress={save} />} />;
}

test.each([
  [['Back', 'Keep editing'], 'Editor'],
  [['Back', 'Discard'], 'List'],
  [['Save'], 'List'],
])('pressing %j in an edited form ends on the %s screen', async (buttonNames, expectedTitle) => {
  render(
    <DesignSystemProvider themeName="light">
      <NavigationContainer
        initialState={{ index: 1, routes: [{ name: 'List' }, { name: 'Editor' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={SiteList} />
          <Stack.Screen name="Editor" component={DirtyEditor} />
        </Stack.Navigator>
      </NavigationContainer>
    </DesignSystemProvider>,
  );
  for (const name of buttonNames) {
    await userEvent.press(await screen.findByRole('button', { name }));
  }
  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
