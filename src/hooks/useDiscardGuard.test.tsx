import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';

import { pressButton } from '../../test/controls';
import { createTestServices } from '../../test/createTestServices';
import { renderNavigator } from '../../test/renderComponent';
import { Button } from '../components/common/Button';
import { StackHeader } from '../components/common/StackHeader';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function Form({ hasChanges }: { hasChanges: boolean }) {
  const { allowLeaving } = useDiscardGuard(hasChanges);
  return (
    <StackHeader>
      <Button label="Save" onPress={allowLeaving} />
    </StackHeader>
  );
}

async function renderForm({ hasChanges = true, shouldConfirm = false }) {
  const services = createTestServices();
  services.dialogs.shouldConfirm = shouldConfirm;
  const { navigation } = await renderNavigator(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="List">{() => <View />}</Stack.Screen>
      <Stack.Screen name="Form">{() => <Form hasChanges={hasChanges} />}</Stack.Screen>
    </Stack.Navigator>,
    { services },
    { routes: [{ name: 'List' }, { name: 'Form' }] },
  );
  return navigation;
}

it('stays on a changed form when the dialog is cancelled', async () => {
  const navigation = await renderForm({ shouldConfirm: false });

  await pressButton('Back');

  expect(navigation.getCurrentRoute()?.name).toBe('Form');
});

it('leaves a changed form when the dialog is confirmed', async () => {
  const navigation = await renderForm({ shouldConfirm: true });

  await pressButton('Back');

  expect(navigation.getCurrentRoute()?.name).toBe('List');
});

it('leaves an unchanged form without confirmation', async () => {
  const navigation = await renderForm({ hasChanges: false });

  await pressButton('Back');

  expect(navigation.getCurrentRoute()?.name).toBe('List');
});

it('leaves without confirmation after allowLeaving', async () => {
  const navigation = await renderForm({ shouldConfirm: false });

  await pressButton('Save');
  await pressButton('Back');

  expect(navigation.getCurrentRoute()?.name).toBe('List');
});
