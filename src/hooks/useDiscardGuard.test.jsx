import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { screen, userEvent } from '@testing-library/react-native'

import { waitForDialogGuard } from '../../test/dialogGuard'
import { renderControl } from '../../test/renderControl'
import FormScreen from '../components/FormScreen'
import Screen from '../components/Screen'
import { useDiscardGuard } from './useDiscardGuard'

const Stack = createNativeStackNavigator()

function EditedForm() {
  const { leaveScreen } = useDiscardGuard(true)
  return <FormScreen title="Edit product" onSave={() => leaveScreen()} />
}

async function pressButtonsInEditedForm(buttonNames) {
  renderControl(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => <Screen isRoot title="Stock" />}</Stack.Screen>
        <Stack.Screen name="Form" component={EditedForm} />
      </Stack.Navigator>
    </NavigationContainer>,
  )
  for (const name of buttonNames) {
    const button = await screen.findByRole('button', { name })
    await waitForDialogGuard(button)
    await userEvent.press(button)
  }
}

test('Keep editing stays on the form', async () => {
  await pressButtonsInEditedForm(['Back', 'Keep editing'])

  expect(screen.getByText('Edit product')).toBeOnTheScreen()
})

test('Discard leaves the form', async () => {
  await pressButtonsInEditedForm(['Back', 'Discard'])

  expect(await screen.findByText('Stock')).toBeOnTheScreen()
})

test('leaveScreen leaves without a confirmation', async () => {
  await pressButtonsInEditedForm(['Save'])

  expect(await screen.findByText('Stock')).toBeOnTheScreen()
})
