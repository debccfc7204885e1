// The app's root. Device features arrive through `services`, so that tests and the preview can replace them.
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import ErrorBoundary from './src/components/ErrorBoundary'
import { DatabaseProvider } from './src/context/DatabaseContext'
import { DialogProvider } from './src/context/DialogContext'
import { ServicesProvider, useServices } from './src/context/ServicesContext'
import { SettingsProvider, useSettings } from './src/context/SettingsContext'
import { SnackbarProvider } from './src/context/SnackbarContext'
import { ThemeProvider, useTheme } from './src/context/ThemeContext'
import { useAppDatabase } from './src/hooks/useAppDatabase'
import { useAppFonts } from './src/hooks/useAppFonts'
import { useStyles } from './src/hooks/useStyles'
import RootNavigator from './src/navigation/RootNavigator'
import DatabaseErrorScreen from './src/screens/startup/DatabaseErrorScreen'

function StoredThemeProvider({ children }) {
  const { settings } = useSettings()
  return <ThemeProvider mode={settings.themeMode}>{children}</ThemeProvider>
}

function AppWindow({ children }) {
  const { SafeAreaProvider } = useServices()
  const { isDark } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <GestureHandlerRootView style={styles.window} onLayout={() => SplashScreen.hide()}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SafeAreaProvider>
        <ErrorBoundary>{children}</ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function AppScreens({ database }) {
  return (
    <DatabaseProvider database={database}>
      <SnackbarProvider>
        <DialogProvider>
          <RootNavigator />
        </DialogProvider>
      </SnackbarProvider>
    </DatabaseProvider>
  )
}

// Fonts, settings and the database load in parallel while the splash screen is showing.
export default function App({ services }) {
  const areFontsReady = useAppFonts()
  const { database, error, retry } = useAppDatabase(services)
  const isReady = areFontsReady && (database !== null || error !== null)

  return (
    <ServicesProvider services={services}>
      <SettingsProvider>
        <StoredThemeProvider>
          {isReady && (
            <AppWindow>
              {database ? (
                <AppScreens database={database} />
              ) : (
                <DatabaseErrorScreen error={error} onRetry={retry} />
              )}
            </AppWindow>
          )}
        </StoredThemeProvider>
      </SettingsProvider>
    </ServicesProvider>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    window: { flex: 1, backgroundColor: colors.page },
  })
