// Renders shared controls inside the providers that they need, without the database.
import { render } from '@testing-library/react-native'

import { DialogProvider } from '../src/context/DialogContext'
import { ServicesProvider } from '../src/context/ServicesContext'
import { SnackbarProvider } from '../src/context/SnackbarContext'
import { createFakeServices } from './fakeServices'

export function renderControl(element) {
  const services = createFakeServices()

  function Providers({ children }) {
    return (
      <ServicesProvider services={services}>
        <services.SafeAreaProvider>
          <SnackbarProvider>
            <DialogProvider>{children}</DialogProvider>
          </SnackbarProvider>
        </services.SafeAreaProvider>
      </ServicesProvider>
    )
  }

  return render(element, { wrapper: Providers })
}
